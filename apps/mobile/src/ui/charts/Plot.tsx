import { scaleLinear, scalePoint } from 'd3-scale';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';
import { AppText } from '../AppText';
import { useTheme } from '../theme';
import { TYPOGRAPHY } from '../tokens';
import { getLabelInterval, type ChartPoint } from './chart-data';

const INITIAL_WIDTH = 256;
const PLOT_HEIGHT_EM = 16;
const MAX_FONT_SCALE = 1.4;
const LABEL_GAP = 6;
const GLYPH_WIDTH_EM = 0.7;
const LABEL_BOX_WIDTH_EM = 10;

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

  function getLabelBox(label: string, index: number): ViewStyle {
    const centerX = Math.min(getX(index), width - (label.length * fontSize * GLYPH_WIDTH_EM) / 2);
    const boxWidth = LABEL_BOX_WIDTH_EM * fontSize;
    return {
      position: 'absolute',
      top: bottom + LABEL_GAP,
      left: centerX - boxWidth / 2,
      width: boxWidth,
    };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ direction: 'ltr' }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={bottom + fontSize + 2 * LABEL_GAP}>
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
        {children({
          getX,
          getY: yScale,
          stepWidth: xScale.step(),
          bounds: { left, right, top, bottom },
        })}
      </Svg>
      {/* Unlike SVG text, these labels take the interface's direction, which an Arabic date needs. */}
      {data.map(
        ({ label }, index) =>
          index % labelInterval === Math.floor((labelInterval - 1) / 2) && (
            <View key={index} style={getLabelBox(label, index)}>
              <AppText
                variant="small"
                color="muted"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                isCentered
              >
                {label}
              </AppText>
            </View>
          )
      )}
    </View>
  );
}
