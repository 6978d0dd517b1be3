import { MAX_RESOURCE_PAGE_SIZE, type Resource } from '@steadykin/domain/resources';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useErrorText } from '../../i18n/error-text';
import type { MapMarker, MapRegion, MapViewProps } from '../../platform/maps';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { createStyles } from '../../ui/theme';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../ui/tokens';
import {
  clusterResources,
  getRegionAtZoom,
  getSearchRegion,
  getZoom,
  type ResourceCluster,
} from './clustering';
import { useSearchResourcesInfiniteQuery } from './endpoints';
import type { FilterProps } from './FilterBar';
import { RESOURCE_TYPE_ICONS } from './resource-types';
import type { SearchArea } from './search-area-slice';
import { useEmptySearch } from './use-empty-search';
import { useOpenResource } from './use-open-resource';
import { useResourceSummary } from './use-resource-summary';

interface ResourceMapProps extends FilterProps {
  MapView: ComponentType<MapViewProps>;
  area: SearchArea;
  onLoadFailure(): void;
}

export function ResourceMap({
  MapView,
  area: { lat, lng },
  onLoadFailure,
  ...filterProps
}: ResourceMapProps): ReactElement {
  const { t } = useTranslation(['resources', 'common']);
  const styles = useStyles();
  const getErrorText = useErrorText();
  const openResource = useOpenResource();
  const getSummary = useResourceSummary();
  const emptySearch = useEmptySearch(filterProps);
  const { radiusKm, type } = filterProps.filters;
  const query = useSearchResourcesInfiniteQuery({
    lat,
    lng,
    radiusKm,
    type,
    limit: MAX_RESOURCE_PAGE_SIZE,
  });
  const page = query.currentData?.pages[0];

  const mapWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  const searchRegion = useMemo(() => getSearchRegion({ lat, lng }, radiusKm), [lat, lng, radiusKm]);
  const [region, setRegion] = useState(searchRegion);
  const [zoom, setZoom] = useState(() => getZoom(searchRegion, mapWidth));
  const [listedResources, setListedResources] = useState<Resource[]>();
  const clusters = useMemo(() => clusterResources(page?.items ?? [], zoom), [page, zoom]);
  const updateZoom = useCallback(
    (visibleRegion: MapRegion) => setZoom(getZoom(visibleRegion, mapWidth)),
    [mapWidth]
  );
  useEffect(() => setRegion(searchRegion), [searchRegion]);

  function toMarker(cluster: ResourceCluster): MapMarker {
    const position = { id: cluster.id, lat: cluster.lat, lng: cluster.lng };
    const [resource] = cluster.resources;
    const count = cluster.resources.length;
    return resource && count === 1
      ? {
          ...position,
          label: `${resource.name}, ${getSummary(resource)}`,
          content: { icon: RESOURCE_TYPE_ICONS[resource.type] },
        }
      : { ...position, label: t('map.cluster', { count }), content: { count } };
  }

  function openCluster(id: string): void {
    const cluster = clusters.find(candidate => candidate.id === id);
    if (!cluster?.resources[0]) return;
    if (cluster.resources.length === 1) openResource(cluster.resources[0]);
    else if (cluster.expansionZoom)
      setRegion(getRegionAtZoom(cluster, cluster.expansionZoom, mapWidth));
    else setListedResources(cluster.resources);
  }

  return (
    <Column gap="sm" grows style={styles.container}>
      <View style={styles.map}>
        <ErrorBoundary fallback={null} onError={onLoadFailure}>
          <MapView
            region={region}
            circle={{ lat, lng, radiusKm }}
            markers={clusters.map(toMarker)}
            onMarkerPress={openCluster}
            onRegionChange={updateZoom}
            onLoadFailure={onLoadFailure}
          />
        </ErrorBoundary>
      </View>
      {!page && query.error && !query.isFetching ? (
        <Notice tone="urgent" icon="alert-circle-outline" text={getErrorText(query.error)}>
          <Button label={t('common:retry')} variant="outlined" onPress={query.refetch} />
        </Notice>
      ) : page?.items.length === 0 ? (
        <Notice text={emptySearch.title}>
          {emptySearch.action && <Button {...emptySearch.action} />}
        </Notice>
      ) : (
        <AppText variant="caption" color="muted" isCentered aria-live="polite">
          {page
            ? t(page.nextCursor ? 'map.nearest' : 'map.found', { count: page.items.length })
            : t('common:loading')}
        </AppText>
      )}
      {listedResources && (
        <Sheet
          title={t('map.cluster', { count: listedResources.length })}
          onClose={() => setListedResources(undefined)}
        >
          <RowGroup>
            {listedResources.map(resource => (
              <ListRow
                key={resource.id}
                title={resource.name}
                description={getSummary(resource)}
                icon={RESOURCE_TYPE_ICONS[resource.type]}
                onPress={() => {
                  setListedResources(undefined);
                  openResource(resource);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  map: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surfaceVariant,
  },
}));
