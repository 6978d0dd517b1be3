import type { MapViewProps } from '@steadykin/mobile/src/platform/maps';
import { MarkerBadge } from '@steadykin/mobile/src/platform/maps/MarkerBadge';
import { AppText } from '@steadykin/mobile/src/ui/AppText';
import { IconButton } from '@steadykin/mobile/src/ui/Button';
import { Column } from '@steadykin/mobile/src/ui/layout';
import { MIN_TOUCH_TARGET, SPACING } from '@steadykin/mobile/src/ui/tokens';
import { Touchable } from '@steadykin/mobile/src/ui/Touchable';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { BaseMapLayer } from './BaseMapLayer';
import { useBaseMap } from './use-base-map';
import {
  fitRegion,
  getVisibleRegion,
  panViewport,
  projectPoint,
  zoomViewport,
  type Size,
} from './viewport';

const ZOOM_STEP = 2;

/** A map that needs no key and no outside service. */
export function SvgMapView({
  region,
  circle,
  markers,
  onMarkerPress,
  onRegionChange,
}: MapViewProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size>(windowSize);
  const [viewport, setViewport] = useState(() => fitRegion(region, size));
  const visibleRegion = useMemo(() => getVisibleRegion(viewport, size), [size, viewport]);
  const baseMap = useBaseMap(visibleRegion);

  useEffect(() => setViewport(fitRegion(region, size)), [region, size]);
  useEffect(() => onRegionChange(visibleRegion), [onRegionChange, visibleRegion]);

  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .runOnJS(true)
          .onChange(({ changeX, changeY }) =>
            setViewport(current => panViewport(current, changeX, changeY))
          ),
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange }) => setViewport(current => zoomViewport(current, scaleChange)))
      ),
    []
  );

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen behind another one is laid out with no size in a browser.
        const hasChanged = layout.width !== size.width || layout.height !== size.height;
        if (layout.width > 0 && layout.height > 0 && hasChanged) setSize(layout);
      }}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.canvas}>
          <BaseMapLayer baseMap={baseMap} circle={circle} viewport={viewport} size={size} />
          {markers.map(marker => {
            const { x, y } = projectPoint(marker, viewport, size);
            if (x < 0 || x > size.width || y < 0 || y > size.height) return null;
            // The offset from the center is the same in both layout directions.
            const transform = [
              { translateX: x - size.width / 2 },
              { translateY: y - MIN_TOUCH_TARGET / 2 },
            ];
            return (
              <Touchable
                key={marker.id}
                label={marker.label}
                onPress={() => onMarkerPress(marker.id)}
                style={[styles.marker, { transform }]}
              >
                <MarkerBadge content={marker.content} />
              </Touchable>
            );
          })}
        </View>
      </GestureDetector>
      <Column gap="sm" style={styles.zoomButtons}>
        <IconButton
          icon="plus"
          variant="filled"
          label="Zoom in"
          onPress={() => setViewport(zoomViewport(viewport, ZOOM_STEP))}
        />
        <IconButton
          icon="minus"
          variant="filled"
          label="Zoom out"
          onPress={() => setViewport(zoomViewport(viewport, 1 / ZOOM_STEP))}
        />
      </Column>
      <AppText
        variant="small"
        color="muted"
        direction="ltr"
        maxFontSizeMultiplier={1}
        style={styles.credit}
      >
        Development map · Natural Earth, GeoNames
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, alignItems: 'center', userSelect: 'none' },
  marker: { position: 'absolute', top: 0 },
  zoomButtons: { position: 'absolute', top: SPACING.sm, end: SPACING.sm },
  credit: { position: 'absolute', bottom: SPACING.xs, start: SPACING.md, pointerEvents: 'none' },
});
