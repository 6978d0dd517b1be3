import type { MapServices } from '@steadykin/mobile/src/platform/maps';
import { hasGoogleMapsKey } from '@steadykin/mobile/src/platform/maps/api-key';
import { createElement } from 'react';
import { SvgMapView } from './SvgMapView';

/** A phone with a Google Maps key keeps the release map. */
export function createFakeMapServices(): MapServices {
  return hasGoogleMapsKey() ? {} : { MapView: props => createElement(SvgMapView, props) };
}
