import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { Row, useColumnCount } from '../../ui/layout';
import { TONE_COLORS, type Tone } from '../../ui/palette';
import { useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const CELL_HEIGHT = 52;
/** Rows hold five or ten cells, so that a number is easy to find. */
const GROUP_SIZE = 5;
const MIN_GROUP_WIDTH = 320;

export interface NumberCell {
  number: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
  /** Repeats the meaning of `tone`, so that color does not carry it alone. */
  icon?: IconName;
}

export function NumberGrid({
  cells,
  onSelect,
}: {
  cells: NumberCell[];
  onSelect(number: number): void;
}): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const columnCount = GROUP_SIZE * useColumnCount(MIN_GROUP_WIDTH);
  return (
    <Row wraps gap="none" style={styles.grid}>
      {cells.map(({ number, label, tone, icon }) => {
        const content = tone ? TONE_COLORS[tone].content : 'text';
        const backgroundColor = colors[tone ? TONE_COLORS[tone].container : 'surface'];
        return (
          <View key={number} style={[styles.slot, { width: `${100 / columnCount}%` }]}>
            <Touchable
              label={label}
              onPress={() => onSelect(number)}
              style={{
                flexGrow: 1,
                minHeight: CELL_HEIGHT,
                padding: SPACING.xs,
                alignItems: 'center',
                borderRadius: RADIUS.small,
                borderWidth: 1,
                borderColor: tone ? backgroundColor : colors.outline,
                backgroundColor,
              }}
            >
              <AppText variant="label" color={content}>
                {formatNumber(number)}
              </AppText>
              {icon && <Icon name={icon} size={16} color={content} />}
            </Touchable>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.xs },
  slot: { padding: SPACING.xs },
});
