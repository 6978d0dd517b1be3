import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, type ColorName, type Tone } from './palette';
import { useTheme } from './theme';
import { RADIUS } from './tokens';

export type IconName = MaterialDesignIconsIconName;

const MIRRORED_IN_RTL: IconName[] = [
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'send',
  'undo',
  'logout',
];
const TILE_SIZE = 44;

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  name,
  size = 24,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactElement {
  const { colors, isRtl } = useTheme();
  const isMirrored = isRtl && MIRRORED_IN_RTL.includes(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}

export function IconTile({
  name,
  tone = 'primary',
}: {
  name: IconName;
  tone?: Tone;
}): ReactElement {
  const { colors } = useTheme();
  const { container, content } = TONE_COLORS[tone];
  return (
    <View
      style={{
        width: TILE_SIZE,
        height: TILE_SIZE,
        borderRadius: RADIUS.small,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[container],
      }}
    >
      <Icon name={name} color={tone === 'primary' ? 'primary' : content} />
    </View>
  );
}
