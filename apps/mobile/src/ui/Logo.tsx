import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { LIGHT_PALETTE } from './palette';

const ACCENT_COLOR = '#9BE3F0';

/** The drawing of assets/logo.svg, which keeps its colors in both themes. */
export function Logo({ size }: { size: number }): ReactElement {
  const { primary, onPrimary } = LIGHT_PALETTE;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={228} fill={primary} />
      <G transform="translate(0 -5)">
        <Circle cx={512} cy={266} r={92} fill={onPrimary} />
        <Path
          d="M394 408C292 420 236 486 250 572C266 672 400 752 512 822C624 752 758 672 774 572C788 486 732 420 630 408"
          fill="none"
          stroke={onPrimary}
          strokeWidth={76}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={512} cy={502} r={60} fill={ACCENT_COLOR} />
        <Path d="M414 662C424 610 464 584 512 584S600 610 610 662L512 734z" fill={ACCENT_COLOR} />
      </G>
    </Svg>
  );
}
