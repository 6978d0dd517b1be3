import type { SchedulePhotos } from '@steadykin/domain/visual-schedules';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { LIGHT_PALETTE } from '../../ui/palette';
import { RADIUS } from '../../ui/tokens';
import { createSymbolSvg } from './symbols';

const SYMBOL_SCALE = 0.88;

interface StepPictureProps {
  step: { symbol: string; photoId?: string | null };
  photos?: SchedulePhotos;
  size: number;
}

/** The step's photo, or else its symbol. Decorative: the label beside it names the step. */
export function StepPicture({ step, photos, size }: StepPictureProps): ReactElement {
  const photoUri = step.photoId ? photos?.[step.photoId] : undefined;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {photoUri ? (
        <Image
          source={{ uri: photoUri }}
          contentFit="contain"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <SvgXml
          xml={createSymbolSvg(step.symbol)}
          width={size * SYMBOL_SCALE}
          height={size * SYMBOL_SCALE}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    // The drawings have dark outlines, so their background stays white in the dark theme.
    backgroundColor: LIGHT_PALETTE.surface,
  },
});
