import { getDistanceKm, type Resource } from '@steadykin/domain/resources';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { useSearchArea } from './use-search-area';

const MIN_WHOLE_DISTANCE_KM = 10;

/** Returns a function that gives a resource's type and distance, such as "School · 6.8 km". */
export function useResourceSummary(): (resource: Resource) => string {
  const { t } = useTranslation('resources');
  const { formatNumber } = useFormatters();
  const area = useSearchArea();
  return resource => {
    const typeText = t(`types.${resource.type}`);
    if (!area) return typeText;
    const distanceKm = getDistanceKm(area, resource);
    const distanceText = resource.isApproximate
      ? t('approximateDistance', { distance: formatNumber(Math.max(1, distanceKm)) })
      : t('distance', {
          distance: formatNumber(distanceKm, distanceKm < MIN_WHOLE_DISTANCE_KM ? 1 : 0),
        });
    return `${typeText} · ${distanceText}`;
  };
}
