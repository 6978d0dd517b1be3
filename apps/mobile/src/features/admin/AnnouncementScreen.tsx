import { ROLES } from '@steadykin/domain/account';
import { announcementSchema, type RecordValues } from '@steadykin/domain/admin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { createId } from '../../platform/ids';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/toast';
import { useCloseEditor } from '../../ui/use-close-editor';
import { useFormDraft } from '../../ui/use-form-draft';
import { useSendAnnouncementMutation } from './endpoints';
import { isBlank } from './form/fields';
import { ProblemSummary, SchemaFields } from './form/SchemaFields';
import { useDraftForm } from './form/use-draft-form';

export function AnnouncementScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { formatNumber } = useFormatters();
  const showToast = useToast();
  const requestConfirmation = useConfirm();
  const [id] = useState(createId);
  const [sendAnnouncement, { error, isLoading }] = useSendAnnouncementMutation();
  const draftForm = useDraftForm('announcement', announcementSchema, { roles: [...ROLES] });
  useFormDraft('admin/announcement', draftForm.form);
  const closeEditor = useCloseEditor(!isBlank([draftForm.draft.title, draftForm.draft.body]));

  async function confirmAndSend(values: RecordValues): Promise<void> {
    const announcement = announcementSchema.parse(values);
    const roles = announcement.roles.map(role => t(`common:roles.${role}`)).join(', ');
    if (
      !(await requestConfirmation({
        title: announcement.title.en,
        message: t('announcement.confirm', { roles }),
        confirmLabel: t('announcement.send'),
      }))
    )
      return;
    const { data } = await sendAnnouncement({ id, ...announcement });
    if (!data) return;
    showToast(t('announcement.sent', { number: formatNumber(data.recipientCount) }));
    closeEditor();
  }

  const footer = (
    <>
      <ProblemSummary draftForm={draftForm} />
      <ErrorNotice error={error} />
      <Button
        icon="send"
        label={t('announcement.send')}
        isBusy={isLoading}
        onPress={() => void draftForm.submit(confirmAndSend)}
      />
    </>
  );
  return (
    <Screen title={t('announcement.title')} footer={footer}>
      <AppText color="muted">{t('announcement.intro')}</AppText>
      <SchemaFields draftForm={draftForm} />
    </Screen>
  );
}
