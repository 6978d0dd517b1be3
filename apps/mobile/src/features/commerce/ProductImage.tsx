import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/Icon';
import { createStyles } from '../../ui/theme';

/** Decorative: the product's name is always beside it. */
export function ProductImage({
  url,
  style,
}: {
  url: string | null | undefined;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {url ? (
        <Image
          source={{ uri: url }}
          recyclingKey={url}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="package-variant-closed" size={32} color="muted" />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
}));
