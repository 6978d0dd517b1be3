import type { Contribution } from '@steadykin/domain/community';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/error-text';
import { selectIsOnline } from '../../sync/connection';
import { outboxEntryRetried, type OutboxEntry } from '../../sync/outbox';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { LeadingIcon, type IconName } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { FieldError } from '../../ui/TextField';
import type { PendingState } from './outbox-overlay';

export function StatusLine({
  text,
  icon = 'clock-outline',
}: {
  text: string;
  icon?: IconName;
}): ReactElement {
  return (
    <Row gap="xs" align="flex-start">
      <LeadingIcon textVariant="caption" name={icon} size={20} color="pending" />
      <AppText variant="caption" color="pending" aria-live="polite">
        {text}
      </AppText>
    </Row>
  );
}

export function RejectionNotice({
  entry,
  children,
}: {
  entry: OutboxEntry;
  /** Further buttons beside Retry. */
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  return (
    <Column gap="none">
      <FieldError text={t('status.rejected', { reason: getErrorText(entry.rejection) })} />
      <Row wraps>
        <Button
          label={t('common:retry')}
          variant="text"
          onPress={() => dispatch(outboxEntryRetried(entry.id))}
        />
        {children}
      </Row>
    </Column>
  );
}

/** Says that a post or comment is queued, rejected or pending review, and otherwise renders nothing. */
export function SendStatus({
  contribution: { createEntry, pendingWrite, status },
  rejectionActions,
}: {
  contribution: Contribution & PendingState;
  rejectionActions?: ReactNode;
}): ReactElement | null {
  const { t } = useTranslation(['community', 'common']);
  const isOnline = useAppSelector(selectIsOnline);
  // Only the first waiting entry is attempted, and its failure delays all that follow it.
  const deferralCode = useAppSelector(
    state => state.outbox.find(entry => !entry.rejection)?.deferralCode
  );

  if (createEntry?.rejection)
    return <RejectionNotice entry={createEntry}>{rejectionActions}</RejectionNotice>;
  if (createEntry) {
    if (!isOnline) return <StatusLine text={t('common:waitingToSend')} />;
    if (deferralCode === 'rate_limited') return <StatusLine text={t('status.rateLimited')} />;
    return <StatusLine text={t(deferralCode ? 'status.retrying' : 'status.sending')} />;
  }
  if (status === 'hidden') return <StatusLine icon="eye-off-outline" text={t('status.hidden')} />;
  // A like or report that goes out at once is not marked, so that the card does not jump.
  if (pendingWrite && (!isOnline || deferralCode))
    return <StatusLine text={t(`status.waiting.${pendingWrite}`)} />;
  return null;
}
