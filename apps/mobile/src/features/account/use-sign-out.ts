import { useTranslation } from 'react-i18next';
import { clearSession } from '../../sync/session-thunks';
import { useAppDispatch } from '../../sync/store-types';
import { useConfirm } from '../../ui/confirm';

/** Returns a function that confirms, warning about unsent writes, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();

  return () =>
    dispatch(async (_dispatch, _getState, extra) => {
      const hasUnsentWrites = extra.hasUnsentWrites();
      const isConfirmed = await requestConfirmation({
        title: t('signOut.title'),
        message: t(hasUnsentWrites ? 'signOut.unsentWarning' : 'signOut.text'),
        confirmLabel: t('signOut.confirm'),
        isDestructive: hasUnsentWrites,
      });
      if (!isConfirmed) return;
      // Signing out must work offline; the device forgets the token either way.
      extra.sendRequest({ method: 'post', url: '/auth/sign-out' }).catch(() => undefined);
      await dispatch(clearSession());
    });
}
