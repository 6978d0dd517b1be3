import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServices } from '../../platform/services';
import { selectUser } from '../../sync/session';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { useToast } from '../../ui/toast';
import { useUpdateUserMutation } from '../account/endpoints';
import { searchAreaChanged, type SearchArea } from './search-area-slice';

/** Three decimals are about 100 m: enough for distances, too coarse to identify a home. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1000) / 1000;
}

/** The entered area, or else the device's location, or else the profile's area. It never prompts. */
export function useSearchArea(): SearchArea | undefined {
  const { t } = useTranslation('resources');
  const { enteredArea, deviceLocation } = useAppSelector(state => state.searchArea);
  const { lat, lng, areaName } = useAppSelector(selectUser) ?? {};
  return useMemo(() => {
    if (enteredArea) return enteredArea;
    if (deviceLocation?.status === 'found') {
      return {
        name: t('area.device'),
        lat: roundCoordinate(deviceLocation.lat),
        lng: roundCoordinate(deviceLocation.lng),
      };
    }
    return typeof lat === 'number' && typeof lng === 'number'
      ? { name: areaName ?? t('area.saved'), lat, lng }
      : undefined;
  }, [areaName, deviceLocation, enteredArea, lat, lng, t]);
}

/** The country of the entered area, or else of the profile. */
export function useSearchCountry(): string | undefined {
  return useAppSelector(
    state => state.searchArea.enteredArea?.country ?? state.session.user?.country ?? undefined
  );
}

export interface SearchAreaControls {
  isLocating: boolean;
  locateDevice(): Promise<void>;
  enterArea(area: SearchArea): void;
}

/** Asks for the device's location once per start, and again whenever the user requests it. */
export function useSearchAreaControls(): SearchAreaControls {
  const { t } = useTranslation(['resources', 'account', 'common']);
  const { location } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [updateUser] = useUpdateUserMutation();
  const hasSavedArea = useAppSelector(state => typeof state.session.user?.lat === 'number');
  const status = useAppSelector(state => state.searchArea.deviceLocation?.status);
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (!status)
      void location
        .getCurrentLocation()
        .then(deviceLocation => dispatch(searchAreaChanged({ deviceLocation })));
  }, [dispatch, location, status]);

  async function locateDevice(): Promise<void> {
    setIsRequested(true);
    const deviceLocation = await location.getCurrentLocation();
    setIsRequested(false);
    if (deviceLocation.status === 'found')
      dispatch(searchAreaChanged({ deviceLocation, enteredArea: null }));
    else if (deviceLocation.status === 'unavailable') showToast(t('account:area.unavailable'));
    else
      showToast(t('account:area.denied'), {
        label: t('common:openSettings'),
        onPress: () => void Linking.openSettings(),
      });
  }

  function enterArea(area: SearchArea): void {
    dispatch(searchAreaChanged({ enteredArea: area }));
    // The search works without it, so a failure only means being asked again after a restart.
    if (!hasSavedArea) void updateUser({ lat: area.lat, lng: area.lng, areaName: area.name });
  }

  return { isLocating: isRequested || !status, locateDevice, enterArea };
}
