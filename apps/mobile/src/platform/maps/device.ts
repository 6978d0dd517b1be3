import { createElement } from 'react';
import type { MapServices } from '.';
import { hasGoogleMapsKey } from './api-key';
import { GoogleMapView } from './GoogleMapView';

// The wrapper keeps react-native-maps from being evaluated until a map is shown.
export const deviceMapServices: MapServices = hasGoogleMapsKey()
  ? { MapView: props => createElement(GoogleMapView, props) }
  : {};
