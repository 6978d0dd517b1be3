import type { NewsItem } from '@steadykin/domain/news';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Row } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** Separate texts, because in Arabic a date's leading number would join a Latin source name. */
export function Byline({
  sourceName,
  dateText,
}: {
  sourceName: string;
  dateText: string;
}): ReactElement {
  return (
    <Row wraps gap="xs">
      {[sourceName, '·', dateText].map((text, index) => (
        <AppText key={index} variant="caption" color="muted">
          {text}
        </AppText>
      ))}
    </Row>
  );
}

interface NewsRowProps {
  item: NewsItem;
  showsSummary?: boolean;
}

/** A headline that opens the reader. It belongs in a `RowGroup` or a flush `Card`. */
export function NewsRow({ item, showsSummary }: NewsRowProps): ReactElement {
  const { navigate } = useNavigator();
  const { formatRelativeTime } = useFormatters();
  const dateText = formatRelativeTime(item.publishedAt);
  return (
    <Touchable
      label={`${item.title}, ${item.sourceName} · ${dateText}`}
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
      <Byline sourceName={item.sourceName} dateText={dateText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
