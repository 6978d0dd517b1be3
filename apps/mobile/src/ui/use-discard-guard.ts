import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './confirm';

/** Asks before a back gesture, button or key discards unsaved input. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
