import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/layout';

interface ChipFieldProps<Value> {
  label: string;
  options: readonly Value[];
  selectedValues: readonly (Value | null | undefined)[];
  getLabel(value: Value): string;
  onToggle(value: Value, isSelected: boolean): void;
}

export function ChipField<Value extends string>({
  label,
  options,
  selectedValues,
  getLabel,
  onToggle,
}: ChipFieldProps<Value>): ReactElement {
  return (
    <Column gap="none">
      <AppText variant="label" role="heading">
        {label}
      </AppText>
      <Row wraps style={{ rowGap: 0 }}>
        {options.map(value => {
          const isSelected = selectedValues.includes(value);
          return (
            <Chip
              key={value}
              label={getLabel(value)}
              isSelected={isSelected}
              onPress={() => onToggle(value, !isSelected)}
            />
          );
        })}
      </Row>
    </Column>
  );
}
