import type { NewsItem } from '@steadykin/domain/news';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { AppText, getTextDirection } from '../../ui/AppText';
import { useNavigator } from '../../ui/navigation';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface NewsRowProps {
  item: NewsItem;
  showsSummary?: boolean;
}

/** A headline that opens the reader. It belongs in a `RowGroup` or a flush `Card`. */
export function NewsRow({ item, showsSummary }: NewsRowProps): ReactElement {
  const { navigate } = useNavigator();
  const { formatRelativeTime } = useFormatters();
  const byline = `${item.sourceName} · ${formatRelativeTime(item.publishedAt)}`;
  return (
    <Touchable
      label={`${item.title}, ${byline}`}
      onPress={() => navigate('NewsItem', { id: item.id })}
      style={styles.row}
    >
      <AppText
        variant="bodyStrong"
        numberOfLines={showsSummary ? 4 : 2}
        direction={getTextDirection(item.title)}
      >
        {item.title}
      </AppText>
      {showsSummary && item.summary ? (
        <AppText color="muted" numberOfLines={3} direction={getTextDirection(item.summary)}>
          {item.summary}
        </AppText>
      ) : null}
      <AppText variant="caption" color="muted">
        {byline}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
