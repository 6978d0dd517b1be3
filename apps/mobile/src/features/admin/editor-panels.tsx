import { professionalReviewSchema, type ProfessionalReview } from '@steadykin/domain';
import type { AdminRecord, MergeConflict, RecordType } from '@steadykin/domain/admin';
import { SUGGESTED_NEWS_FEEDS } from '@steadykin/domain/news';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DateRow } from '../../ui/date-time-rows';
import { FormTextField, useSchemaForm } from '../../ui/form';
import { RowGroup } from '../../ui/ListRow';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { OptionSheet } from '../../ui/OptionSheet';
import { Sheet } from '../../ui/Sheet';
import { useFetchNewsFeedMutation, useSetRecordReviewMutation } from './endpoints';
import { describePath } from './form/field-text';
import type { DraftForm } from './form/use-draft-form';
import { useActionReport } from './use-action-report';

const MAX_CONFLICT_LINE_COUNT = 8;

interface ReviewProps {
  type: RecordType;
  record: AdminRecord;
  onChange(record: AdminRecord): void;
}

function ReviewSheet({
  type,
  record: { id, version, review },
  onChange,
  onClose,
}: ReviewProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation('admin');
  const [setReview, { error, isLoading }] = useSetRecordReviewMutation();
  const { control, handleSubmit } = useSchemaForm(
    professionalReviewSchema,
    review ?? { reviewerName: '', reviewedOn: DateTime.now().toISODate() }
  );

  async function saveReview(nextReview: ProfessionalReview | null): Promise<void> {
    const { data } = await setReview({ type, id, version, review: nextReview });
    if (!data) return;
    onChange(data);
    onClose();
  }

  return (
    <Sheet title={t('review.record')} onClose={onClose}>
      <FormTextField
        control={control}
        name="reviewerName"
        label={t('review.name')}
        hint={t('review.hint')}
        autoCapitalize="words"
      />
      <RowGroup>
        <Controller
          control={control}
          name="reviewedOn"
          render={({ field }) => (
            <DateRow title={t('review.date')} value={field.value} onChange={field.onChange} />
          )}
        />
      </RowGroup>
      <ErrorNotice error={error} />
      <Button label={t('review.save')} isBusy={isLoading} onPress={handleSubmit(saveReview)} />
      {review && (
        <Button
          variant="urgentText"
          label={t('review.clear')}
          isDisabled={isLoading}
          onPress={() => void saveReview(null)}
        />
      )}
    </Sheet>
  );
}

export function ReviewPanel({
  hasChanges,
  ...props
}: ReviewProps & { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { review } = props.record;
  const text = review
    ? t('common:reviewedBy', { name: review.reviewerName, date: formatDate(review.reviewedOn) })
    : t('review.none');
  return (
    <>
      <Notice tone={review ? 'correct' : 'neutral'} icon="check-decagram-outline" text={text}>
        <Button
          variant="outlined"
          label={t(review ? 'review.change' : 'review.record')}
          isDisabled={hasChanges}
          onPress={() => setIsOpen(true)}
        />
      </Notice>
      {isOpen && <ReviewSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function FeedStatusPanel({
  record,
  hasChanges,
}: {
  record: AdminRecord;
  hasChanges: boolean;
}): ReactElement {
  const { t } = useTranslation(['admin', 'news']);
  const { formatDateTime } = useFormatters();
  const reportAction = useActionReport();
  const [fetchFeed, { data, isLoading }] = useFetchNewsFeedMutation();
  const { lastFetchedAt, lastErrorCode } = (data ?? record).feedStatus ?? {};
  const fetchText = lastFetchedAt
    ? t('feed.lastChecked', { date: formatDateTime(lastFetchedAt) })
    : t('feed.neverChecked');
  return (
    <Notice
      tone={lastErrorCode ? 'urgent' : 'neutral'}
      icon="rss"
      text={lastErrorCode ? `${t(`news:feedErrors.${lastErrorCode}`)}\n${fetchText}` : fetchText}
    >
      <Button
        variant="outlined"
        icon="refresh"
        label={t('feed.fetch')}
        isDisabled={hasChanges}
        isBusy={isLoading}
        onPress={() => void reportAction(fetchFeed(record.id))}
      />
    </Notice>
  );
}

export function FeedSuggestions({
  draftForm: { form, draft },
}: {
  draftForm: DraftForm;
}): ReactElement {
  const { t } = useTranslation('admin');
  const [isOpen, setIsOpen] = useState(false);
  const options = SUGGESTED_NEWS_FEEDS.map(feed => ({
    value: feed,
    label: feed.name,
    description: feed.url,
  }));
  return (
    <>
      <Notice icon="rss" text={t('feed.terms')}>
        <Button variant="outlined" label={t('feed.suggestions')} onPress={() => setIsOpen(true)} />
      </Notice>
      {isOpen && (
        <OptionSheet
          title={t('feed.suggestions')}
          options={options}
          value={undefined}
          onChange={feed => form.reset({ ...draft, ...feed })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function listTexts(value: unknown): string[] {
  if (typeof value === 'object' && value !== null) return Object.values(value).flatMap(listTexts);
  return typeof value === 'string' ? [value] : [];
}

export function ConflictSheet({
  conflicts,
  onClose,
}: {
  conflicts: MergeConflict[];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  return (
    <Sheet title={t('conflict.title')} onClose={onClose}>
      <AppText>{t('conflict.text')}</AppText>
      {conflicts.length > 0 && <AppText variant="bodyStrong">{t('conflict.overlap')}</AppText>}
      {conflicts.map(({ path, remoteValue }) => {
        // Keys, codes and numbers mean nothing out of their controls, so only prose is quoted.
        const prose = listTexts(remoteValue)
          .filter(text => /\s|[^ -~]/.test(text))
          .join('\n');
        return (
          <Card key={path.join('.')} tone="pending">
            <AppText variant="label" color="pending">
              {describePath(t, path)}
            </AppText>
            {prose ? (
              <AppText selectable numberOfLines={MAX_CONFLICT_LINE_COUNT}>
                {prose}
              </AppText>
            ) : null}
          </Card>
        );
      })}
      <Button label={t('common:discard.cancel')} onPress={onClose} />
    </Sheet>
  );
}
