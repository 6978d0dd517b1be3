import type { RecordSummary, RecordType, RecordValues } from '@steadykin/domain/admin';
import { Image } from 'expo-image';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCountryName } from '../../i18n/countries';
import { useFormatters } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Tag } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { getOptionLabel } from './record-appearance';

const OPTION_FIELDS = ['category', 'audience', 'topic', 'type', 'kind', 'pool'];
const TEXT_FIELDS = ['taskCode', 'sourceName', 'url', 'addressText', 'back', 'body'];
const DATE_FIELDS = ['date', 'publishedAt'];

function isInFuture(instant: unknown): boolean {
  return typeof instant === 'string' && Date.parse(instant) > Date.now();
}

function useCaption(type: RecordType, details: RecordValues): string {
  const { t } = useTranslation('admin');
  const language = useLanguage();
  const { formatDate, formatNumber, formatPrice } = useFormatters();

  function describeDetail(name: string, value: unknown): string | undefined {
    if (name === 'priceMinor') return formatPrice(Number(value), String(details.currency));
    if (name === 'stock' && value !== 0)
      return t('list.stock', { number: formatNumber(Number(value)) });
    if (typeof value !== 'string') return undefined;
    if (name === 'country') return getCountryName(value, language);
    if (OPTION_FIELDS.includes(name)) return getOptionLabel(t, type, name, value);
    if (DATE_FIELDS.includes(name)) return formatDate(value);
    return TEXT_FIELDS.includes(name) ? value : undefined;
  }

  return Object.entries(details)
    .map(([name, value]) => describeDetail(name, value))
    .filter(Boolean)
    .join(' · ');
}

function useTags(details: RecordValues): ComponentProps<typeof Tag>[] {
  const { t } = useTranslation(['admin', 'commerce', 'common']);
  const candidates: [isShown: boolean, tag: ComponentProps<typeof Tag>][] = [
    [details.premium === true, { label: t('common:premium'), tone: 'primary' }],
    [
      Boolean(details.review),
      { label: t('tags.reviewed'), tone: 'correct', icon: 'check-decagram-outline' },
    ],
    [
      isInFuture(details.publishedAt),
      { label: t('tags.scheduled'), tone: 'pending', icon: 'clock-outline' },
    ],
    [details.isPublished === false, { label: t('tags.hidden'), icon: 'eye-off-outline' }],
    [details.isEnabled === false, { label: t('overview.off') }],
    [details.stock === 0, { label: t('commerce:stock.soldOut'), tone: 'pending' }],
    [
      Boolean(details.lastErrorCode),
      { label: t('tags.failing'), tone: 'urgent', icon: 'alert-circle-outline' },
    ],
  ];
  return candidates.filter(([isShown]) => isShown).map(([, tag]) => tag);
}

export function RecordRow({
  type,
  record,
  actions,
}: {
  type: RecordType;
  record: RecordSummary;
  actions?: ReactNode;
}): ReactElement {
  const { navigate } = useNavigator();
  const { id, title, details, imageUrl } = record;
  const caption = useCaption(type, details);
  const tags = useTags(details);
  return (
    <Card isFlush style={styles.card}>
      <Touchable
        label={[title, caption, ...tags.map(tag => tag.label)].join(', ')}
        onPress={() => navigate('AdminRecord', { type, id })}
        style={styles.row}
      >
        {imageUrl ? (
          <Image aria-hidden source={{ uri: imageUrl }} recyclingKey={id} style={styles.image} />
        ) : null}
        <Column gap="xs" grows>
          <AppText variant="bodyStrong" numberOfLines={2} direction={getTextDirection(title)}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="muted"
            numberOfLines={2}
            direction={details.body || details.addressText ? getTextDirection(caption) : undefined}
          >
            {caption}
          </AppText>
          {tags.length > 0 && (
            <Row wraps gap="xs">
              {tags.map(tag => (
                <Tag key={tag.label} {...tag} />
              ))}
            </Row>
          )}
        </Column>
        {!actions && <Icon name="chevron-right" color="muted" />}
      </Touchable>
      {actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  image: { width: 56, height: 56, borderRadius: RADIUS.small },
});
