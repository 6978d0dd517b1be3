import type { Coordinates } from '@steadykin/domain/resources';
import type { ComponentType } from 'react';
import type { IconName } from '../../ui/Icon';

/** The visible area: its center, and its full height and width in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  /** The accessible name. */
  label: string;
  /** A pin shows an icon, and a cluster the number of pins in it. */
  content: { icon: IconName } | { count: number };
}

export interface MapViewProps {
  /** The map moves here whenever the object changes. The user can pan and zoom away from it. */
  region: MapRegion;
  circle: Coordinates & { radiusKm: number };
  markers: MapMarker[];
  onMarkerPress(id: string): void;
  onRegionChange(region: MapRegion): void;
  onLoadFailure(): void;
}

export interface MapServices {
  /** Absent when the build has no map. */
  MapView?: ComponentType<MapViewProps>;
}
