import type { Resource } from '@steadykin/domain/resources';
import { Platform } from 'react-native';

/** An extension follows a comma, which makes the dialer pause. */
export function createPhoneUrl(phone: string): string {
  const [number = '', extension] = phone.split(/ext\.?|x|#/i);
  const keepDialable = (text: string): string => text.replace(/[^\d+]/g, '');
  return `tel:${keepDialable(number)}${extension ? `,${keepDialable(extension)}` : ''}`;
}

/** Approximate coordinates are the center of a postcode, so the maps app gets the address instead. */
export function createDirectionsUrl({ lat, lng, isApproximate, addressText }: Resource): string {
  const destination = encodeURIComponent(
    isApproximate && addressText ? addressText : `${lat},${lng}`
  );
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${destination}`,
    android: `geo:0,0?q=${destination}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
  });
}

export function getDisplayUrl(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').split(/[/?#]/)[0] ?? url;
}
