import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TONE_COLORS, type ColorName, type Tone } from './palette';
import { useTheme } from './theme';
import { RADIUS, TYPOGRAPHY, type TextVariant } from './tokens';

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

/** Centered on the first line of the `textVariant` text beside it, at any font scale. */
export function LeadingIcon({
  textVariant = 'body',
  ...props
}: ComponentProps<typeof Icon> & { textVariant?: TextVariant }): ReactElement {
  const minHeight = TYPOGRAPHY[textVariant].lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={{ minHeight, justifyContent: 'center' }}>
      <Icon {...props} />
    </View>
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
