import type { Area } from '@steadykin/domain/account';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountryName } from '../../i18n/countries';
import { useLanguage } from '../../i18n/language';
import type { LocationResult } from '../../platform/location';
import { useServices } from '../../platform/services';
import { Button, IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { ErrorNotice, Notice, PermissionNotice } from '../../ui/Notice';
import { TextField } from '../../ui/TextField';
import { useLazyGeocodeAreaQuery } from './endpoints';

type SelectedArea = Pick<Area, 'name' | 'lat' | 'lng'>;

interface AreaFieldProps {
  value: SelectedArea | null;
  /** Settles ties between places of the same name or postcode. */
  country: string | null;
  onChange(area: SelectedArea | null): void;
}

/** Two decimals are about 1 km, so the stored area does not identify a home. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

export function AreaField({ value, country, onChange }: AreaFieldProps): ReactElement {
  const { t } = useTranslation('account');
  const { location } = useServices();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [locationStatus, setLocationStatus] = useState<LocationResult['status'] | 'locating'>();
  const [geocodeArea, search] = useLazyGeocodeAreaQuery();
  const matches = search.currentData?.items;

  async function searchArea(): Promise<void> {
    if (!query.trim()) return;
    const { data } = await geocodeArea({ q: query, country: country ?? undefined });
    const [firstMatch, secondMatch] = data?.items ?? [];
    if (firstMatch && !secondMatch) onChange(firstMatch);
  }

  async function locateDevice(): Promise<void> {
    setLocationStatus('locating');
    const result = await location.getCurrentLocation();
    setLocationStatus(result.status);
    if (result.status === 'found')
      onChange({
        name: t('area.deviceArea'),
        lat: roundCoordinate(result.lat),
        lng: roundCoordinate(result.lng),
      });
  }

  if (value) {
    return (
      <RowGroup>
        <ListRow
          icon="map-marker-check-outline"
          tone="correct"
          title={value.name}
          trailing={
            <IconButton icon="close" label={t('area.remove')} onPress={() => onChange(null)} />
          }
        />
      </RowGroup>
    );
  }
  return (
    <Column>
      <Row align="flex-end">
        <Column grows>
          <TextField
            label={t('area.label')}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={searchArea}
            autoComplete="postal-code"
            autoCorrect={false}
            returnKeyType="search"
            maxLength={120}
          />
        </Column>
        <IconButton
          icon="magnify"
          variant="tonal"
          label={t('area.find')}
          isDisabled={search.isFetching}
          onPress={searchArea}
        />
      </Row>
      <ErrorNotice error={search.error} />
      {matches?.length === 0 && <Notice tone="pending" text={t('area.notFound')} />}
      {matches && matches.length > 0 && (
        <RowGroup>
          {matches.map(area => (
            <ListRow
              key={`${area.name} ${area.lat} ${area.lng}`}
              title={area.name}
              description={getCountryName(area.country, language)}
              onPress={() => onChange(area)}
            />
          ))}
        </RowGroup>
      )}
      <Button
        label={t('area.useLocation')}
        icon="crosshairs-gps"
        variant="outlined"
        isBusy={locationStatus === 'locating'}
        onPress={locateDevice}
      />
      {locationStatus === 'denied' && <PermissionNotice text={t('area.denied')} />}
      {locationStatus === 'unavailable' && <Notice tone="pending" text={t('area.unavailable')} />}
    </Column>
  );
}
