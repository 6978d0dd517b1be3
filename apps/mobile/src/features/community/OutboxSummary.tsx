import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsOnline } from '../../sync/connection';
import { outboxEntryRemoved, type OutboxEntry } from '../../sync/outbox';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { reportWrite } from '../moderation/report-write';
import { selectUnsentWrites } from './outbox-overlay';
import { RejectionNotice, StatusLine } from './SendStatus';
import { deleteCommentWrite, deletePostWrite, likeWrite } from './writes';

interface RejectedWriteProps {
  entry: OutboxEntry;
  title: string;
  text?: string;
}

function RejectedWrite({ entry, title, text }: RejectedWriteProps): ReactElement {
  const { t } = useTranslation('community');
  const dispatch = useAppDispatch();
  return (
    <Card>
      <AppText variant="bodyStrong">{title}</AppText>
      {text ? (
        <AppText selectable direction={getTextDirection(text)}>
          {text}
        </AppText>
      ) : null}
      <RejectionNotice entry={entry}>
        <Button
          label={t('status.discard')}
          variant="urgentText"
          onPress={() => dispatch(outboxEntryRemoved(entry.id))}
        />
      </RejectionNotice>
    </Card>
  );
}

/** Shows the writes that have no card of their own in the feed: waiting deletions, and rejections. */
export function OutboxSummary(): ReactElement {
  const { t } = useTranslation('community');
  const isOnline = useAppSelector(selectIsOnline);
  const { commentEntries, deletedPostIds, deletedComments } = useAppSelector(selectUnsentWrites);
  const outbox = useAppSelector(state => state.outbox);
  const titleByKind: Record<string, string> = {
    [likeWrite.kind]: t('writes.like'),
    [reportWrite.kind]: t('writes.report'),
    [deletePostWrite.kind]: t('writes.deletion'),
    [deleteCommentWrite.kind]: t('writes.deletion'),
  };
  const rejectedWrites: RejectedWriteProps[] = [
    ...commentEntries.map(entry => ({
      entry,
      title: t('writes.comment'),
      text: entry.payload.body,
    })),
    ...outbox.flatMap(entry => {
      const title = titleByKind[entry.kind];
      return title ? { entry, title } : [];
    }),
  ].filter(({ entry }) => entry.rejection);

  return (
    <>
      {!isOnline && deletedPostIds.length + deletedComments.length > 0 && (
        <StatusLine text={t('status.waiting.deletion')} />
      )}
      {rejectedWrites.map(write => (
        <RejectedWrite key={write.entry.id} {...write} />
      ))}
    </>
  );
}
