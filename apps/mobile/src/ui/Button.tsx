import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { ColorName } from './palette';
import { useTheme } from './theme';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from './tokens';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text' | 'urgent' | 'urgentText';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; container?: ColorName }> = {
  filled: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  outlined: { content: 'primary' },
  text: { content: 'primary' },
  urgent: { container: 'urgent', content: 'onUrgent' },
  urgentText: { content: 'urgent' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` as the accessible name where the label alone is ambiguous. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

function useVariantStyle(variant: ButtonVariant): ViewStyle {
  const { colors } = useTheme();
  const { container } = VARIANT_COLORS[variant];
  return {
    alignItems: 'center',
    backgroundColor: container && colors[container],
    borderColor: colors.outline,
    borderWidth: variant === 'outlined' ? 1 : 0,
  };
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled,
  isBusy,
  accessibleName,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = useVariantStyle(variant);
  const { content, container } = VARIANT_COLORS[variant];
  const paddingHorizontal = container || variant === 'outlined' ? SPACING.lg : SPACING.sm;
  return (
    <Touchable
      label={accessibleName ?? label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        variantStyle,
        {
          flexDirection: 'row',
          gap: SPACING.sm,
          maxWidth: '100%',
          paddingHorizontal,
          paddingVertical: SPACING.sm,
          borderRadius: RADIUS.pill,
        },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <AppText variant="bodyStrong" color={content} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'variant' | 'isDisabled'
> {
  icon: IconName;
  color?: ColorName;
  size?: number;
  isSelected?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'text',
  color,
  size = MIN_TOUCH_TARGET,
  isDisabled,
  isSelected,
}: IconButtonProps): ReactElement {
  const variantStyle = useVariantStyle(variant);
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      aria-selected={isSelected}
      style={[variantStyle, { width: size, height: size, borderRadius: RADIUS.round }]}
    >
      <Icon
        name={icon}
        size={size / 2}
        color={color ?? (variant === 'text' ? 'muted' : VARIANT_COLORS[variant].content)}
      />
    </Touchable>
  );
}
