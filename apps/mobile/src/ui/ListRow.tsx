import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Switch } from 'react-native-paper';
import { playSelectionHaptic } from '../platform/haptics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Divider } from './layout';
import type { Tone } from './palette';
import { useTheme } from './theme';
import { SPACING } from './tokens';
import { Touchable } from './Touchable';

const ROW_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  minHeight: 56,
  paddingHorizontal: SPACING.lg,
  paddingVertical: SPACING.md,
};

interface RowContentProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

function RowContent({ title, description, icon, tone }: RowContentProps): ReactElement {
  return (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <Column gap="none" grows>
        <AppText variant="bodyStrong" color={tone === 'urgent' ? 'urgent' : 'text'}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        ) : null}
      </Column>
    </>
  );
}

function getRowLabel({ title, description }: RowContentProps): string {
  return description ? `${title}, ${description}` : title;
}

interface ListRowProps extends RowContentProps {
  onPress?(): void;
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  /** Set on a row that shows and hides content below it. */
  isExpanded?: boolean;
}

export function ListRow({ onPress, trailing, isExpanded, ...content }: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View style={ROW_STYLE}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      label={getRowLabel(content)}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={ROW_STYLE}
    >
      <RowContent {...content} />
      {trailing === undefined ? <Icon name="chevron-right" color="muted" /> : trailing}
    </Touchable>
  );
}

const CHOICE_ICONS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
} as const;

interface ChoiceRowProps extends RowContentProps {
  role: 'radio' | 'checkbox' | 'switch';
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function ChoiceRow({ role, isChecked, onChange, ...content }: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  function toggleChoice(): void {
    playSelectionHaptic();
    onChange(!isChecked);
  }
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      label={getRowLabel(content)}
      onPress={toggleChoice}
      style={ROW_STYLE}
    >
      <RowContent {...content} />
      {role === 'switch' ? (
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch value={isChecked} color={colors.primary} />
        </View>
      ) : (
        <Icon
          name={CHOICE_ICONS[role][isChecked ? 1 : 0]}
          color={isChecked ? 'primary' : 'outline'}
        />
      )}
    </Touchable>
  );
}

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isFlush>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
