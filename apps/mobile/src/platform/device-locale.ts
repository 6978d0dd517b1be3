import { findSupportedLanguage, getLocalDate, type Language } from '@steadykin/domain';
import { getCalendars, getLocales } from 'expo-localization';

export function getDeviceLanguage(): Language {
  return (
    getLocales()
      .map(locale => findSupportedLanguage(locale.languageTag))
      .find(Boolean) ?? 'en'
  );
}

export function getDeviceCountry(): string | null {
  const regionCode = getLocales()[0]?.regionCode;
  // A region can also be numeric, such as 419 for Latin America.
  return regionCode && /^[A-Z]{2}$/.test(regionCode) ? regionCode : null;
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}

/** Returns the date on the device, as YYYY-MM-DD. */
export function getDeviceDate(): string {
  return getLocalDate(new Date(), getDeviceTimeZone());
}
