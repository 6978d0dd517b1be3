import { postDispositionSchema, type PostDisposition } from '@steadykin/domain/privacy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform/services';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { Section } from '../../ui/layout';
import { ChoiceRow, RowGroup } from '../../ui/ListRow';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/toast';
import { deleteAccount } from './thunks';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(['privacy', 'subscriptions']);
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { billing } = useServices();
  const isPremium = useAppSelector(state => state.session.user?.isPremium);
  const [postDisposition, setPostDisposition] = useState<PostDisposition>('anonymize');
  const [isDeleting, setIsDeleting] = useState(false);
  const [error, setError] = useState<unknown>();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmText'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    setError(undefined);
    await dispatch(deleteAccount(postDisposition)).then(
      () => showToast(t('deletion.done')),
      setError
    );
    setIsDeleting(false);
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            variant="urgent"
            label={t('deletion.action')}
            isBusy={isDeleting}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <AppText>{t('deletion.removed')}</AppText>
      <Notice tone="pending" icon="credit-card-outline" text={t('deletion.billingWarning')}>
        {isPremium && billing && (
          <Button
            variant="outlined"
            label={t('subscriptions:manage')}
            onPress={() =>
              billing
                .openSubscriptionSettings()
                .catch(() => showToast(t('subscriptions:errors.billing_unreachable')))
            }
          />
        )}
      </Notice>
      <Section title={t('posts.title')}>
        <RowGroup>
          {postDispositionSchema.options.map(option => (
            <ChoiceRow
              key={option}
              role="radio"
              title={t(`posts.${option}`)}
              description={t(`posts.${option}Text`)}
              isChecked={option === postDisposition}
              onChange={() => setPostDisposition(option)}
            />
          ))}
        </RowGroup>
      </Section>
      <AppText variant="caption" color="muted">
        {t('deletion.orders')}
      </AppText>
    </Screen>
  );
}
