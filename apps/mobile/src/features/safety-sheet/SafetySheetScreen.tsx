import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { selectIsSignedIn, selectUser } from '../../sync/session';
import { useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { ErrorState, Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useSignOut } from '../account/use-sign-out';
import { useAgeText } from '../child-profiles/child-profile';
import { ChildPicker } from '../child-profiles/ChildPicker';
import { useChildProfilesStatus } from '../child-profiles/endpoints';
import { PrintActions } from '../child-profiles/PrintActions';
import { RejectedWrites } from '../child-profiles/RejectedWrites';
import { useSelectedChild } from '../child-profiles/use-selected-child';
import { safetySheetsApi, safetySheetWriter, selectSafetySheets } from './endpoints';
import { createSheetContent, createSheetDocument } from './sheet-content';
import { SheetView } from './SheetView';

export function SafetySheetScreen(): ReactElement {
  const { t } = useTranslation('safety-sheet');
  const language = useLanguage();
  const { navigate } = useNavigator();
  const signOut = useSignOut();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const canEdit = useAppSelector(state => isSignedIn && Boolean(selectUser(state)?.acceptedTerms));
  const profilesStatus = useChildProfilesStatus();
  safetySheetsApi.useListSafetySheetsQuery(undefined, { skip: !canEdit });
  const [child, selectChild] = useSelectedChild(useRouteParams<'SafetySheet'>()?.childId);
  const sheet = useAppSelector(selectSafetySheets).find(({ id }) => id === child?.id);
  const ageText = useAgeText(child?.birthMonth ?? null);
  const openEditor = (): void => navigate('SafetySheetEditor', { childId: child?.id });

  function renderEmptyState(): ReactElement {
    if (profilesStatus.isLoading) return <Skeleton />;
    if (profilesStatus.error)
      return <ErrorState error={profilesStatus.error} onRetry={profilesStatus.refetch} />;
    return (
      <EmptyState
        icon="card-account-details-outline"
        title={t('empty.title')}
        text={t(canEdit ? 'empty.text' : 'empty.signedOut')}
        action={canEdit ? { label: t('create'), onPress: openEditor } : undefined}
      />
    );
  }

  if (!child) return <Screen title={t('title')}>{renderEmptyState()}</Screen>;

  const content = createSheetContent(child, sheet, ageText, t);
  const isIncomplete = !content.photoDataUri || content.contacts.length === 0;
  return (
    <Screen
      title={t('title')}
      footer={<PrintActions createDocument={() => createSheetDocument(content, t, language)} />}
    >
      <ChildPicker value={child.id} onChange={selectChild} />
      {canEdit && (
        <RejectedWrites
          selectEntries={safetySheetWriter.selectEntries}
          getName={() => t('title')}
        />
      )}
      {canEdit && isIncomplete && (
        <Notice text={t('incomplete')}>
          <Button label={t('complete')} onPress={openEditor} />
        </Notice>
      )}
      <SheetView content={content} />
      {canEdit && !isIncomplete && (
        <Button variant="tonal" icon="pencil-outline" label={t('edit')} onPress={openEditor} />
      )}
      <AppText variant="caption" color="muted" isCentered>
        {t('storageNote')}
      </AppText>
      {/* With an expired or revoked token, Profile and its sign-out button are out of reach. */}
      {!isSignedIn && (
        <Button variant="urgentText" icon="logout" label={t('remove')} onPress={signOut} />
      )}
    </Screen>
  );
}
