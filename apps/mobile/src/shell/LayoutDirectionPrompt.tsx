import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/language';
import { useServices } from '../platform/services';
import { useAppDispatch } from '../sync/store-types';
import { useConfirm } from '../ui/confirm';

/** Offers the one restart that a change between Arabic and another language needs. */
export function LayoutDirectionPrompt(): null {
  const { i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const { layoutDirection } = useServices();
  const needsRtl = useLanguage() === 'ar';

  useEffect(() => {
    layoutDirection.setRtlAtNextStart(needsRtl);
    if (needsRtl === layoutDirection.isRtl()) return;
    void dispatch(async (_dispatch, _getState, { persistence }) => {
      const isConfirmed = await requestConfirmation({
        title: i18n.t('restart.title'),
        message: i18n.t('restart.text'),
        confirmLabel: i18n.t('restart.confirm'),
        cancelLabel: i18n.t('notNow'),
      });
      if (!isConfirmed) return;
      await persistence.flushWrites();
      await layoutDirection.restartApp();
    });
  }, [needsRtl, layoutDirection, dispatch, requestConfirmation, i18n]);
  return null;
}
