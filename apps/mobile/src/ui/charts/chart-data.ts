export interface ChartPoint {
  label: string;
  value: number;
}

export interface ChartProps {
  /** Starts the text equivalent that a screen reader speaks. It is not drawn. */
  title: string;
  data: ChartPoint[];
  /** Defaults to a number in the interface's language. */
  formatValue?(value: number): string;
}

export function describeChart(
  title: string,
  data: ChartPoint[],
  formatValue: (value: number) => string
): string {
  return `${title}. ${data.map(({ label, value }) => `${label}: ${formatValue(value)}`).join('; ')}`;
}

/** Returns n such that drawing every nth label leaves room for the longest one. */
export function getLabelInterval(data: ChartPoint[], width: number, fontSize: number): number {
  const longestLength = Math.max(1, ...data.map(({ label }) => label.length));
  const labelWidth = (longestLength * 0.6 + 0.5) * fontSize;
  return Math.max(1, Math.ceil((labelWidth * data.length) / width));
}
