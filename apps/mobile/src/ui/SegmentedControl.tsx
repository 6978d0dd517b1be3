import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Option } from './OptionSheet';
import { createStyles } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './Touchable';

// The labels share one row, in which larger words would break.
const MAX_LABEL_FONT_SCALE = 1.5;

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimaryContainer' : 'text';
        return (
          <Touchable
            key={option.label}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <AppText
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  control: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
  },
  selectedSegment: { backgroundColor: colors.primaryContainer },
}));
