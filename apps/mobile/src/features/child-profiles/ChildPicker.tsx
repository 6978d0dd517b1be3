import type { ReactElement } from 'react';
import { Chip, ChipBar } from '../../ui/Chip';
import { useChildProfiles } from './endpoints';

interface ChildPickerProps {
  /** The id of the selected profile. */
  value: string | null | undefined;
  onChange(childId: string): void;
  /** Adds a chip that selects no child. */
  noneOption?: { label: string; onSelect(): void };
}

/** One chip for each child. Renders nothing when there is no choice to make. */
export function ChildPicker({
  value,
  onChange,
  noneOption,
}: ChildPickerProps): ReactElement | null {
  const profiles = useChildProfiles();
  if (profiles.length < (noneOption ? 1 : 2)) return null;
  return (
    <ChipBar>
      {profiles.map(({ id, nickname }) => (
        <Chip key={id} label={nickname} isSelected={id === value} onPress={() => onChange(id)} />
      ))}
      {noneOption && (
        <Chip label={noneOption.label} isSelected={!value} onPress={noneOption.onSelect} />
      )}
    </ChipBar>
  );
}
