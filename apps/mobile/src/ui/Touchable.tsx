import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a name, a full-size target and pressed feedback. */
export function Touchable({ label, style, disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...props}
      style={({ pressed }) => [
        { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, justifyContent: 'center' },
        style,
        pressed && { opacity: 0.65 },
        disabled && { opacity: 0.45 },
      ]}
    />
  );
}
