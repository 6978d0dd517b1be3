import { RADIUS_OPTIONS_KM } from '@steadykin/domain/resources';
import { useTranslation } from 'react-i18next';
import type { FilterProps } from './FilterBar';

interface EmptySearch {
  title: string;
  text: string;
  action?: { label: string; onPress(): void };
}

/** What to say when a search finds nothing: it offers a wider radius, and then every type. */
export function useEmptySearch({ filters, onFiltersChange }: FilterProps): EmptySearch {
  const { t } = useTranslation('resources');
  const title = t('empty.title', { distance: filters.radiusKm });
  const widerRadiusKm = RADIUS_OPTIONS_KM.find(radiusKm => radiusKm > filters.radiusKm);
  if (widerRadiusKm) {
    const label = t('empty.widen', { distance: widerRadiusKm });
    return {
      title,
      text: t('empty.text'),
      action: { label, onPress: () => onFiltersChange({ ...filters, radiusKm: widerRadiusKm }) },
    };
  }
  const action = filters.type && {
    label: t('empty.allTypes'),
    onPress: () => onFiltersChange({ ...filters, type: undefined }),
  };
  return { title, text: t('empty.widestText'), action };
}
