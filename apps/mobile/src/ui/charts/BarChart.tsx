import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { useFormatters } from '../../i18n/format';
import { Column } from '../layout';
import { useTheme } from '../theme';
import { describeChart, type ChartProps } from './chart-data';
import { LabeledBar } from './LabeledBar';
import { Plot } from './Plot';

const MAX_COLUMN_WIDTH = 36;

interface BarChartProps extends ChartProps {
  /** One labeled row for each point, for categories with long names. */
  isHorizontal?: boolean;
}

export function BarChart({ title, data, formatValue, isHorizontal }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const format = formatValue ?? ((value: number) => formatNumber(value, 2));
  const description = describeChart(title, data, format);

  if (isHorizontal) {
    const maxValue = Math.max(1, ...data.map(({ value }) => value));
    return (
      <Column accessible role="img" aria-label={description}>
        {data.map(({ label, value }, index) => (
          <LabeledBar
            key={index}
            label={label}
            valueText={format(value)}
            fraction={value / maxValue}
          />
        ))}
      </Column>
    );
  }
  return (
    <Plot description={description} data={data} formatValue={format} tickCount={4}>
      {({ getX, getY, stepWidth, bounds }) => {
        const width = Math.min(MAX_COLUMN_WIDTH, stepWidth * 0.7);
        return data.map(({ value }, index) => (
          <Rect
            key={index}
            x={getX(index) - width / 2}
            y={getY(value)}
            width={width}
            height={bounds.bottom - getY(value)}
            rx={Math.min(4, width / 2)}
            fill={colors.primary}
          />
        ));
      }}
    </Plot>
  );
}
