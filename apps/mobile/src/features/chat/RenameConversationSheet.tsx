import { renameConversationRequestSchema, type Conversation } from '@steadykin/domain/chat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { FormTextField, useSchemaForm } from '../../ui/form';
import { ErrorNotice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { useRenameConversationMutation } from './endpoints';

export function RenameConversationSheet({
  conversation,
  onClose,
}: {
  conversation: Conversation;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const [renameConversation, { error, isLoading }] = useRenameConversationMutation();
  const { control, handleSubmit } = useSchemaForm(renameConversationRequestSchema, {
    title: conversation.title,
  });
  const saveTitle = handleSubmit(async ({ title }) => {
    const { data } = await renameConversation({ id: conversation.id, title });
    if (data) onClose();
  });
  return (
    <Sheet title={t('rename')} onClose={onClose}>
      <FormTextField
        control={control}
        name="title"
        label={t('titleLabel')}
        returnKeyType="done"
        onSubmitEditing={() => void saveTitle()}
      />
      <ErrorNotice error={error} />
      <Button label={t('common:save')} isBusy={isLoading} onPress={saveTitle} />
    </Sheet>
  );
}
