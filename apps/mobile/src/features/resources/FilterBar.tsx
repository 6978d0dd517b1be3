import {
  RADIUS_OPTIONS_KM,
  RESOURCE_TYPES,
  type RadiusKm,
  type ResourceType,
} from '@steadykin/domain/resources';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar } from '../../ui/Chip';
import { OptionSheet } from '../../ui/OptionSheet';

export interface ResourceFilters {
  radiusKm: RadiusKm;
  type?: ResourceType;
}

export interface FilterProps {
  filters: ResourceFilters;
  onFiltersChange(filters: ResourceFilters): void;
}

export function FilterBar({ filters, onFiltersChange }: FilterProps): ReactElement {
  const { t } = useTranslation('resources');
  const [isChoosingRadius, setIsChoosingRadius] = useState(false);
  return (
    <>
      <ChipBar>
        <Chip
          label={t('distance', { distance: filters.radiusKm })}
          isSelected
          hasMenu
          onPress={() => setIsChoosingRadius(true)}
        />
        {RESOURCE_TYPES.map(type => (
          <Chip
            key={type}
            label={t(`filters.${type}`)}
            isSelected={type === filters.type}
            onPress={() =>
              onFiltersChange({ ...filters, type: type === filters.type ? undefined : type })
            }
          />
        ))}
      </ChipBar>
      {isChoosingRadius && (
        <OptionSheet
          title={t('filters.radius')}
          options={RADIUS_OPTIONS_KM.map(value => ({
            value,
            label: t('distance', { distance: value }),
          }))}
          value={filters.radiusKm}
          onChange={radiusKm => onFiltersChange({ ...filters, radiusKm })}
          onClose={() => setIsChoosingRadius(false)}
        />
      )}
    </>
  );
}
