import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { useFormatters } from '../../i18n/format';
import { useTheme } from '../theme';
import { describeChart, type ChartPoint, type ChartProps } from './chart-data';
import { Plot } from './Plot';

interface LineChartProps extends ChartProps {
  maxValue?: number;
  /** Draws a dashed horizontal line at this value. */
  targetValue?: number;
  /** Breaks the line after this many points and draws a dashed vertical line in the gap. */
  breakAfterCount?: number;
  tickCount?: number;
}

const DASH_PATTERN = [5, 4];

export function LineChart({
  title,
  data,
  formatValue,
  maxValue,
  targetValue,
  breakAfterCount = 0,
  tickCount = 5,
}: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const format = formatValue ?? ((value: number) => formatNumber(value, 2));
  const entries = [...data.entries()];
  const segments = [entries.slice(0, breakAfterCount), entries.slice(breakAfterCount)];
  return (
    <Plot
      description={describeChart(title, data, format)}
      data={data}
      formatValue={format}
      maxValue={maxValue}
      tickCount={tickCount}
    >
      {({ getX, getY, stepWidth, bounds }) => {
        const createPath = line<[number, ChartPoint]>(
          ([index]) => getX(index),
          ([, point]) => getY(point.value)
        );
        const breakX = getX(breakAfterCount) - stepWidth / 2;
        return (
          <>
            {targetValue !== undefined && (
              <Line
                x1={bounds.left}
                x2={bounds.right}
                y1={getY(targetValue)}
                y2={getY(targetValue)}
                stroke={colors.correct}
                strokeWidth={1.5}
                strokeDasharray={DASH_PATTERN}
              />
            )}
            {breakAfterCount > 0 && breakAfterCount < data.length && (
              <Line
                x1={breakX}
                x2={breakX}
                y1={bounds.top}
                y2={bounds.bottom}
                stroke={colors.text}
                strokeWidth={1.5}
                strokeDasharray={DASH_PATTERN}
              />
            )}
            <Path
              d={segments.map(segment => createPath(segment) ?? '').join('')}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {data.map(({ value }, index) => (
              <Circle
                key={index}
                cx={getX(index)}
                cy={getY(value)}
                r={Math.min(4, stepWidth / 3)}
                fill={colors.primary}
              />
            ))}
          </>
        );
      }}
    </Plot>
  );
}
