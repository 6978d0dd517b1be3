import {
  MAX_REPORT_TEXT_LENGTH,
  REPORT_REASONS,
  type ReportReason,
  type ReportTargetReference,
} from '@steadykin/domain/moderation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../../platform/ids';
import { selectIsOnline } from '../../sync/connection';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ChoiceRow, RowGroup } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useToast } from '../../ui/toast';
import { reportWrite } from './report-write';

export function ReportSheet({
  targetType,
  targetId,
  onClose,
}: ReportTargetReference & { onClose(): void }): ReactElement {
  const { t } = useTranslation('moderation');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useState('');

  function submitReport(): void {
    if (!reason) return;
    dispatch(reportWrite.enqueue({ id: createId(), targetType, targetId, reason, note }));
    onClose();
    showToast(t(isOnline ? 'report.sent' : 'report.queued'));
  }

  return (
    <Sheet title={t(`report.titles.${targetType}`)} onClose={onClose}>
      <AppText color="muted">{t(`report.explanations.${targetType}`)}</AppText>
      <RowGroup>
        {REPORT_REASONS[targetType].map(option => (
          <ChoiceRow
            key={option}
            role="radio"
            title={t(`reasons.${option}`)}
            isChecked={option === reason}
            onChange={() => setReason(option)}
          />
        ))}
      </RowGroup>
      <TextField
        label={t('report.note')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_REPORT_TEXT_LENGTH}
      />
      <Button label={t('report.submit')} isDisabled={!reason} onPress={submitReport} />
    </Sheet>
  );
}
