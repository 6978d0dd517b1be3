import type { ProgrammeType } from '@steadykin/domain/resources';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { useListProgrammesQuery, useSearchResourcesInfiniteQuery } from './endpoints';
import type { FilterProps } from './FilterBar';
import { ProgrammeRows, ProgrammesLink } from './ProgrammeRows';
import { ResourceCard } from './ResourceCard';
import type { SearchArea } from './search-area-slice';
import { useEmptySearch } from './use-empty-search';
import { useSavedResources } from './use-saved-resources';
import { useSearchCountry } from './use-search-area';

const PAGE_SIZE = 20;
/** Early enough to be seen without scrolling, after the nearest providers. */
const PROGRAMMES_LINK_INDEX = 1;

function CountryProgrammes({ type }: { type: ProgrammeType }): ReactElement {
  const { t } = useTranslation('resources');
  const query = useListProgrammesQuery({ country: useSearchCountry(), language: useLanguage() });
  return (
    <Column>
      <QueryView query={query}>
        {page => <ProgrammeRows programmes={page.items} type={type} />}
      </QueryView>
      <AppText variant="heading">{t('programmes.nearbyOffices')}</AppText>
    </Column>
  );
}

export function ResourceList({
  area,
  ...filterProps
}: FilterProps & { area: SearchArea }): ReactElement {
  const { filters } = filterProps;
  const query = useSearchResourcesInfiniteQuery({
    lat: area.lat,
    lng: area.lng,
    ...filters,
    limit: PAGE_SIZE,
  });
  const savedResources = useSavedResources();
  const emptySearch = useEmptySearch(filterProps);
  const resources = query.currentData?.pages.flatMap(page => page.items) ?? [];
  const programmeType =
    filters.type === 'government_programme' || filters.type === 'certification'
      ? filters.type
      : undefined;
  const programmesLink = filters.type ? null : <ProgrammesLink />;

  return (
    <List
      // A new search starts at the top.
      key={[area.lat, area.lng, filters.radiusKm, filters.type].join()}
      data={resources}
      keyExtractor={resource => resource.id}
      renderItem={({ item, index }) => (
        <Column gap="sm">
          <ResourceCard resource={item} savedResources={savedResources} />
          {index === Math.min(PROGRAMMES_LINK_INDEX, resources.length - 1) && programmesLink}
        </Column>
      )}
      ListHeaderComponent={programmeType && <CountryProgrammes type={programmeType} />}
      ListEmptyComponent={
        <Column>
          <QueryView query={query}>
            {() => <EmptyState icon="map-search-outline" {...emptySearch} />}
          </QueryView>
          {programmesLink}
        </Column>
      }
      pagination={query}
      onRefresh={query.refetch}
    />
  );
}
