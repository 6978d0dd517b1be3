import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { useTheme } from './theme';
import { RADIUS } from './tokens';

/** A decorative circle with the first character of `name`, or a step number. */
export function Avatar({
  name,
  size = 36,
}: {
  name: string | number;
  size?: number;
}): ReactElement {
  const { colors } = useTheme();
  const text = typeof name === 'number' ? String(name) : ([...name][0] ?? '').toUpperCase();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.round,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.primaryContainer,
      }}
    >
      <AppText
        variant={size > 48 ? 'title' : 'label'}
        color="onPrimaryContainer"
        allowFontScaling={false}
      >
        {text}
      </AppText>
    </View>
  );
}
