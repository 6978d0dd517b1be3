import { KM_PER_LATITUDE_DEGREE } from '@steadykin/domain/resources';
import type { MapViewProps } from '@steadykin/mobile/src/platform/maps';
import { useTheme } from '@steadykin/mobile/src/ui/theme';
import { FONT_FAMILY } from '@steadykin/mobile/src/ui/tokens';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { PATH_UNITS_PER_DEGREE, type BaseMap } from './base-map';
import { getPixelsPerLongitudeDegree, projectPoint, type Size, type Viewport } from './viewport';

const LABEL_WIDTH = 110;
const LABEL_HEIGHT = 30;

interface BaseMapLayerProps extends Pick<MapViewProps, 'circle'> {
  baseMap: BaseMap | undefined;
  viewport: Viewport;
  size: Size;
}

interface TownLabel {
  name: string;
  x: number;
  y: number;
}

/** Keeps each visible town whose label does not overlap that of a larger one. */
function layOutLabels(towns: BaseMap['towns'], viewport: Viewport, size: Size): TownLabel[] {
  const labels: TownLabel[] = [];
  for (const town of towns) {
    const { x, y } = projectPoint(town, viewport, size);
    const isVisible = x > 0 && x < size.width && y > 0 && y < size.height;
    const overlaps = labels.some(
      label => Math.abs(label.x - x) < LABEL_WIDTH && Math.abs(label.y - y) < LABEL_HEIGHT
    );
    if (isVisible && !overlaps) labels.push({ name: town.name, x, y });
  }
  return labels;
}

export function BaseMapLayer({ baseMap, circle, viewport, size }: BaseMapLayerProps): ReactElement {
  const { colors } = useTheme();
  const origin = projectPoint({ lat: 0, lng: 0 }, viewport, size);
  const center = projectPoint(circle, viewport, size);
  const scaleX = getPixelsPerLongitudeDegree(viewport) / PATH_UNITS_PER_DEGREE;
  const scaleY = viewport.pixelsPerDegree / PATH_UNITS_PER_DEGREE;
  return (
    <Svg width={size.width} height={size.height}>
      <Rect
        width={size.width}
        height={size.height}
        fill={baseMap ? colors.primaryContainer : colors.surface}
      />
      {baseMap?.landPath ? (
        <Path
          d={baseMap.landPath}
          fill={colors.surface}
          transform={`translate(${origin.x} ${origin.y}) scale(${scaleX} ${scaleY})`}
        />
      ) : null}
      <Circle
        cx={center.x}
        cy={center.y}
        r={(circle.radiusKm / KM_PER_LATITUDE_DEGREE) * viewport.pixelsPerDegree}
        fill={colors.primary}
        fillOpacity={0.06}
        stroke={colors.primary}
        strokeDasharray="6 4"
      />
      {layOutLabels(baseMap?.towns ?? [], viewport, size).map(({ name, x, y }) => (
        <G key={`${x} ${y}`}>
          <Circle cx={x} cy={y} r={3} fill={colors.outline} />
          <Text
            x={x}
            y={y + 18}
            textAnchor="middle"
            fontFamily={FONT_FAMILY.semiBold}
            fontSize={12}
            fill={colors.muted}
          >
            {name}
          </Text>
        </G>
      ))}
      <Circle
        cx={center.x}
        cy={center.y}
        r={5}
        fill={colors.text}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </Svg>
  );
}
