import { useContext, useRef, type ReactElement } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { RecordPressContext } from './overlays';
import { MIN_TOUCH_TARGET } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a name, a full-size target and pressed feedback. */
export function Touchable({
  label,
  style,
  disabled,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const view = useRef<View>(null);
  const recordPress = useContext(RecordPressContext);

  function handlePress(event: GestureResponderEvent): void {
    recordPress(view);
    onPress?.(event);
  }

  return (
    <Pressable
      ref={view}
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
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
