import { useDeferredValue, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { FEATURES } from './features';

/** Mounts the features' background work after the first frame. An error stops only its own feature. */
export function SessionEffects(): ReactElement | null {
  const isAfterFirstFrame = useDeferredValue(true, false);
  if (!isAfterFirstFrame) return null;
  return (
    <>
      {FEATURES.map(
        ({ SessionEffects: FeatureEffects }, index) =>
          FeatureEffects && (
            <ErrorBoundary key={index} fallback={null}>
              <FeatureEffects />
            </ErrorBoundary>
          )
      )}
    </>
  );
}
