import { contactMessageSchema, MAX_FEEDBACK_LENGTH } from '@steadykin/domain/help-center';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../sync/store-types';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FormTextField, useSchemaForm } from '../../ui/form';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { useFormDraft } from '../../ui/use-form-draft';
import { useFeedbackSubmission } from './use-feedback-submission';

export function ContactScreen(): ReactElement {
  const { t } = useTranslation(['help-center', 'common']);
  const { goBack } = useNavigator();
  const authId = useAppSelector(state => state.session.user?.authId ?? '');
  const subject = useRouteParams<'Contact'>()?.subject ?? '';
  const { submitFeedback, error, isSending, isSent } = useFeedbackSubmission();
  const form = useSchemaForm(contactMessageSchema, {
    replyAddress: authId.includes('@') ? authId : '',
    subject,
    text: '',
  });
  const { control, handleSubmit, formState, setFocus } = form;
  useFormDraft(`contact/${subject}`, form, { isSubmitted: isSent });
  useDiscardGuard(formState.isDirty && !isSent);

  if (isSent) {
    return (
      <Screen title={t('contact.title')}>
        <EmptyState
          icon="email-check-outline"
          title={t('contact.sentTitle')}
          text={t('contact.sentText')}
          action={{ label: t('common:done'), onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('contact.title')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('contact.send')}
            isBusy={isSending}
            onPress={handleSubmit(message => submitFeedback({ ...message, kind: 'contact' }))}
          />
        </>
      }
    >
      <Notice text={t('contact.notUrgent')} />
      <FormTextField
        control={control}
        name="replyAddress"
        label={t('contact.replyAddress')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('subject')}
      />
      <FormTextField
        control={control}
        name="subject"
        label={t('contact.subject')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('text')}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('contact.message')}
        hint={t('lengthHint', { limit: MAX_FEEDBACK_LENGTH })}
        multiline
      />
    </Screen>
  );
}
