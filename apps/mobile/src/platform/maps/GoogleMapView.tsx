import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { Circle, Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapMarker, MapRegion, MapViewProps } from '.';
import { useTheme } from '../../ui/theme';
import { MarkerBadge } from './MarkerBadge';

/** The SDK reports no error for a refused key or missing tiles; it only never finishes loading. */
export const MAP_LOAD_TIMEOUT_MS = 20_000;
const MOVE_DURATION_MS = 500;
const MARKER_DRAW_DURATION_MS = 1000;
const CIRCLE_FILL_ALPHA_HEX = '14';

function toNativeRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function GoogleMarker({ marker, onPress }: { marker: MapMarker; onPress(): void }): ReactElement {
  // A tracked marker is redrawn on every frame, so tracking stops once its picture has rendered.
  const [isTracked, setIsTracked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracked(false), MARKER_DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      identifier={marker.id}
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={marker.label}
      tracksViewChanges={isTracked}
      onPress={onPress}
    >
      <MarkerBadge content={marker.content} />
    </Marker>
  );
}

export function GoogleMapView({
  region,
  circle,
  markers,
  onMarkerPress,
  onRegionChange,
  onLoadFailure,
}: MapViewProps): ReactElement {
  const { colors, scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded) return undefined;
    const timer = setTimeout(onLoadFailure, MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, onLoadFailure]);

  useEffect(() => {
    // Android rejects a duration of 0.
    if (isReady)
      mapRef.current?.animateToRegion(
        toNativeRegion(region),
        isMotionReduced ? 1 : MOVE_DURATION_MS
      );
  }, [isMotionReduced, isReady, region]);

  return (
    <NativeMapView
      // The SDK reads the color scheme only when the map is created.
      key={scheme}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(region)}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => setIsLoaded(true)}
      onRegionChangeComplete={({ latitude, longitude, latitudeDelta, longitudeDelta }) =>
        onRegionChange({
          lat: latitude,
          lng: longitude,
          latDelta: latitudeDelta,
          lngDelta: longitudeDelta,
        })
      }
    >
      <Circle
        center={{ latitude: circle.lat, longitude: circle.lng }}
        radius={circle.radiusKm * 1000}
        strokeColor={colors.primary}
        fillColor={colors.primary + CIRCLE_FILL_ALPHA_HEX}
      />
      {markers.map(marker => (
        <GoogleMarker key={marker.id} marker={marker} onPress={() => onMarkerPress(marker.id)} />
      ))}
    </NativeMapView>
  );
}
