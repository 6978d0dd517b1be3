import { scaleLinear, scalePoint } from 'd3-scale';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../theme';
import { TYPOGRAPHY } from '../tokens';
import { getLabelInterval, type ChartPoint } from './chart-data';

const INITIAL_WIDTH = 256;
const PLOT_HEIGHT_EM = 16;
const MAX_FONT_SCALE = 1.4;
const LABEL_GAP = 6;
const GLYPH_WIDTH_EM = 0.7;
/** Arabic dates contain these marks, which reorder their digits in the chart's left-to-right text. */
const RIGHT_TO_LEFT_MARK = /\u200f/g;

interface PlotScales {
  getX(index: number): number;
  getY(value: number): number;
  /** The distance between neighboring points. */
  stepWidth: number;
  bounds: { left: number; right: number; top: number; bottom: number };
}

interface PlotProps {
  description: string;
  data: ChartPoint[];
  formatValue(value: number): string;
  maxValue?: number;
  tickCount: number;
  children(scales: PlotScales): ReactNode;
}

/** Axes, grid and labels around a chart's marks. The x axis runs left to right in every language. */
export function Plot({
  description,
  data,
  formatValue,
  maxValue,
  tickCount,
  children,
}: PlotProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const fontSize =
    TYPOGRAPHY.small.fontSize * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const top = fontSize;
  const bottom = top + PLOT_HEIGHT_EM * fontSize;
  const yScale = scaleLinear(
    [0, Math.max(maxValue ?? 1, ...data.map(({ value }) => value))],
    [bottom, top]
  ).nice(tickCount);
  const ticks = yScale.ticks(tickCount).filter(Number.isInteger);
  const left =
    Math.max(...ticks.map(tick => formatValue(tick).length)) * fontSize * GLYPH_WIDTH_EM +
    LABEL_GAP;
  const right = width - LABEL_GAP;
  const xScale = scalePoint(data.keys(), [left, right]).padding(0.5);
  const getX = (index: number): number => xScale(index) ?? left;
  const labelInterval = getLabelInterval(data, right - left, fontSize);
  const textStyle = { fill: colors.muted, fontFamily: TYPOGRAPHY.small.fontFamily, fontSize };

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={bottom + fontSize + 2 * LABEL_GAP} style={{ direction: 'ltr' }}>
        {ticks.map(tick => (
          <Fragment key={tick}>
            <Line
              x1={left}
              x2={right}
              y1={yScale(tick)}
              y2={yScale(tick)}
              stroke={tick === 0 ? colors.outline : colors.hairline}
            />
            <SvgText
              {...textStyle}
              x={left - LABEL_GAP}
              y={yScale(tick) + fontSize / 3}
              textAnchor="end"
            >
              {formatValue(tick)}
            </SvgText>
          </Fragment>
        ))}
        {data.map(
          ({ label }, index) =>
            index % labelInterval === Math.floor((labelInterval - 1) / 2) && (
              <SvgText
                key={index}
                {...textStyle}
                x={Math.min(getX(index), width - (label.length * fontSize * GLYPH_WIDTH_EM) / 2)}
                y={bottom + fontSize + LABEL_GAP}
                textAnchor="middle"
              >
                {label.replace(RIGHT_TO_LEFT_MARK, '')}
              </SvgText>
            )
        )}
        {children({
          getX,
          getY: yScale,
          stepWidth: xScale.step(),
          bounds: { left, right, top, bottom },
        })}
      </Svg>
    </View>
  );
}
