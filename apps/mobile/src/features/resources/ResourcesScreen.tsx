import { DEFAULT_RADIUS_KM } from '@steadykin/domain/resources';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../platform/services';
import { IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useToast } from '../../ui/toast';
import { SPACING } from '../../ui/tokens';
import { AreaBar, AreaForm } from './AreaBar';
import { FilterBar, type ResourceFilters } from './FilterBar';
import { ProgrammesLink } from './ProgrammeRows';
import { ResourceList } from './ResourceList';
import { ResourceMap } from './ResourceMap';
import { useSearchArea, useSearchAreaControls } from './use-search-area';

type ResultView = 'list' | 'map';

export function ResourcesScreen(): ReactElement {
  const { t } = useTranslation(['resources', 'common']);
  const { MapView } = useServices();
  const { navigate } = useNavigator();
  const showToast = useToast();
  const area = useSearchArea();
  const areaControls = useSearchAreaControls();
  const [view, setView] = useState<ResultView>('list');
  const [filters, setFilters] = useState<ResourceFilters>({ radiusKm: DEFAULT_RADIUS_KM });

  const fallBackToList = useCallback(() => {
    setView('list');
    showToast(t('map.failed'));
  }, [showToast, t]);

  if (!area) {
    return (
      <Screen title={t('common:tabs.Resources')}>
        <EmptyState
          icon="map-marker-radius-outline"
          title={t('area.title')}
          text={t(areaControls.isLocating ? 'area.locating' : 'area.text')}
        />
        <AreaForm onSelect={areaControls.enterArea} />
        <ProgrammesLink />
        <RowGroup>
          <ListRow
            title={t('saved.title')}
            icon="bookmark-multiple-outline"
            onPress={() => navigate('SavedResources')}
          />
        </RowGroup>
      </Screen>
    );
  }

  const searchProps = { area, filters, onFiltersChange: setFilters };
  return (
    <Screen title={t('common:tabs.Resources')} isScrollable={false}>
      <Column gap="sm" style={styles.controls}>
        <Row>
          <Column grows>
            <AreaBar area={area} controls={areaControls} />
          </Column>
          <IconButton
            icon="bookmark-multiple-outline"
            variant="tonal"
            label={t('saved.title')}
            onPress={() => navigate('SavedResources')}
          />
        </Row>
        {MapView && (
          <SegmentedControl<ResultView>
            options={[
              { value: 'list', label: t('views.list'), icon: 'format-list-bulleted' },
              { value: 'map', label: t('views.map'), icon: 'map-outline' },
            ]}
            value={view}
            onChange={setView}
          />
        )}
        <FilterBar filters={filters} onFiltersChange={setFilters} />
      </Column>
      {MapView && view === 'map' ? (
        <ResourceMap MapView={MapView} onLoadFailure={fallBackToList} {...searchProps} />
      ) : (
        <ResourceList {...searchProps} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
