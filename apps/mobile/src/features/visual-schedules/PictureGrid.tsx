import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/tokens';
import { StepPicture } from './StepPicture';
import type { SymbolId } from './symbols';

const MIN_TILE_WIDTH = 108;
const PICTURE_SIZE = 64;

interface PictureGridProps<Id> {
  items: { id: Id; symbol: SymbolId; label: string }[];
  onSelect(id: Id): void;
}

export function PictureGrid<Id extends string>({
  items,
  onSelect,
}: PictureGridProps<Id>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  const columnCount = Math.max(2, Math.floor(contentWidth / (MIN_TILE_WIDTH * fontScale)));
  return (
    <View style={styles.grid}>
      {items.map(({ id, symbol, label }) => (
        <View key={id} style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}>
          <Card label={label} onPress={() => onSelect(id)} style={styles.tile}>
            <StepPicture step={{ symbol }} size={PICTURE_SIZE} />
            <AppText variant="label" isCentered>
              {label}
            </AppText>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    padding: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
