import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { Column, Row } from '../layout';
import type { ColorName } from '../palette';
import { ProgressBar } from '../ProgressBar';

interface LabeledBarProps {
  label: string;
  valueText: string;
  fraction: number;
  color?: ColorName;
}

export function LabeledBar({ label, valueText, fraction, color }: LabeledBarProps): ReactElement {
  return (
    <Column gap="xs">
      <Row isSpaced wraps gap="xs">
        <AppText variant="caption">{label}</AppText>
        <AppText variant="label">{valueText}</AppText>
      </Row>
      <ProgressBar fraction={fraction} label={`${label}: ${valueText}`} color={color} />
    </Column>
  );
}
