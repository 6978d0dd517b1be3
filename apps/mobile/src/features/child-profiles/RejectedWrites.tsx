import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/error-text';
import { outboxEntryRemoved, outboxEntryRetried, type OutboxEntry } from '../../sync/outbox';
import type { RecordWrite } from '../../sync/record-writes';
import { useAppDispatch, useAppSelector, type AppState } from '../../sync/store-types';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';

interface RejectedWritesProps<Item> {
  selectEntries(state: AppState): OutboxEntry<RecordWrite<Item>>[];
  getName(record: Item): string;
}

/** Explains each write that the server refused, until the user retries, edits or discards it. */
export function RejectedWrites<Item>({
  selectEntries,
  getName,
}: RejectedWritesProps<Item>): ReactElement {
  const { t } = useTranslation(['child-profiles', 'common']);
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const requestConfirmation = useConfirm();
  const rejectedEntries = useAppSelector(selectEntries).filter(entry => entry.rejection);

  async function discardEntry(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('rejected.discardTitle'),
      confirmLabel: t('rejected.discard'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(outboxEntryRemoved(id));
  }

  return (
    <>
      {rejectedEntries.map(({ id, payload, rejection }) => (
        <Notice
          key={id}
          tone="urgent"
          icon="cloud-alert-outline"
          text={t('rejected.text', {
            name: getName(payload.record),
            reason: getErrorText(rejection),
          })}
        >
          <Row wraps>
            <Button
              variant="outlined"
              label={t('common:retry')}
              onPress={() => dispatch(outboxEntryRetried(id))}
            />
            <Button
              variant="urgentText"
              label={t('rejected.discard')}
              onPress={() => void discardEntry(id)}
            />
          </Row>
        </Notice>
      ))}
    </>
  );
}
