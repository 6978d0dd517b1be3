import type { AdminFeedback } from '@steadykin/domain/admin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, Tag } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { useOpenUrl } from '../../ui/use-open-url';
import { AdminList } from './AdminList';
import { useListAdminFeedbackInfiniteQuery, useSetFeedbackHandledMutation } from './endpoints';
import { useActionReport } from './use-action-report';
import { TIME_SORTS, useListFilters } from './use-list-filters';

const STAR_NUMBERS = [1, 2, 3, 4, 5];

function FeedbackCard({ item }: { item: AdminFeedback }): ReactElement {
  const { t } = useTranslation('admin');
  const { formatRelativeTime } = useFormatters();
  const openUrl = useOpenUrl();
  const reportAction = useActionReport();
  const [setHandled, { isLoading }] = useSetFeedbackHandledMutation();
  const { id, kind, rating, subject, text, replyAddress, handledAt } = item;
  return (
    <Card>
      <Row isSpaced align="flex-start">
        <Column gap="none" grows>
          <AppText variant="bodyStrong">{item.authorName}</AppText>
          <AppText variant="caption" color="muted">
            {formatRelativeTime(item.createdAt)}
          </AppText>
        </Column>
        <Tag label={t(`feedback.${kind}`)} tone={kind === 'contact' ? 'primary' : 'neutral'} />
      </Row>
      {rating !== null && (
        <Row gap="none" accessible role="img" aria-label={t('feedback.rating', { rating })}>
          {STAR_NUMBERS.map(number => (
            <Icon
              key={number}
              name={number <= rating ? 'star' : 'star-outline'}
              size={20}
              color="pending"
            />
          ))}
        </Row>
      )}
      {subject ? (
        <AppText variant="bodyStrong" direction={getTextDirection(subject)}>
          {subject}
        </AppText>
      ) : null}
      {text ? (
        <AppText selectable direction={getTextDirection(text)}>
          {text}
        </AppText>
      ) : null}
      {replyAddress ? (
        <AppText selectable variant="caption" color="muted">
          {replyAddress}
        </AppText>
      ) : null}
      <Row wraps>
        <Button
          variant={handledAt ? 'outlined' : 'tonal'}
          icon={handledAt ? 'undo' : 'check'}
          label={t(handledAt ? 'feedback.reopen' : 'feedback.markHandled')}
          isDisabled={isLoading}
          onPress={() =>
            void reportAction(setHandled({ id, isHandled: !handledAt }), t('editor.saved'))
          }
        />
        {replyAddress ? (
          <Button
            variant="text"
            icon="email-outline"
            label={t('feedback.reply')}
            onPress={() =>
              openUrl(`mailto:${replyAddress}?subject=${encodeURIComponent(subject ?? '')}`)
            }
          />
        ) : null}
      </Row>
    </Card>
  );
}

export function FeedbackListScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const [state, setState] = useState<'open' | 'handled'>('open');
  const { q, sort, renderControls } = useListFilters(TIME_SORTS);
  const query = useListAdminFeedbackInfiniteQuery({ q, sort, state });
  const chips = (['open', 'handled'] as const).map(value => (
    <Chip
      key={value}
      label={t(`feedback.${value}`)}
      isSelected={value === state}
      onPress={() => setState(value)}
    />
  ));
  return (
    <Screen title={t('attention.feedback')} isScrollable={false}>
      <AdminList
        query={query}
        controls={renderControls(t('common:search'), chips)}
        isSearching={Boolean(q)}
        emptyState={{
          icon: 'message-check-outline',
          title: t(state === 'open' ? 'list.allDone' : 'list.emptyTitle'),
          text: t('feedback.emptyText'),
        }}
        keyExtractor={item => item.id}
        renderItem={({ item }) => <FeedbackCard item={item} />}
      />
    </Screen>
  );
}
