import {
  CHILD_DETAIL_FIELDS,
  MAX_CHILD_PROFILE_COUNT,
  type ChildProfile,
} from '@steadykin/domain/child-profiles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../sync/store-types';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { ChoiceRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { ErrorState, Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/tokens';
import { useAgeText } from './child-profile';
import { childProfileWriter, useChildProfiles, useChildProfilesStatus } from './endpoints';
import { RejectedWrites } from './RejectedWrites';

function ChildCard({ profile }: { profile: ChildProfile }): ReactElement {
  const { t } = useTranslation(['child-profiles', 'common']);
  const dispatch = useAppDispatch();
  const { navigate } = useNavigator();
  const ageText = useAgeText(profile.birthMonth);
  const updateProfile = (changes: Partial<ChildProfile>): void =>
    dispatch(childProfileWriter.saveRecord({ ...profile, ...changes }));

  return (
    <RowGroup>
      <Column style={styles.details}>
        <Row gap="md">
          <Avatar name={profile.nickname} size={48} />
          <Column gap="none" grows>
            <AppText variant="heading">{profile.nickname}</AppText>
            {ageText ? (
              <AppText variant="caption" color="muted">
                {ageText}
              </AppText>
            ) : null}
          </Column>
          <Button
            variant="text"
            label={t('common:edit')}
            accessibleName={t('editNamed', { name: profile.nickname })}
            onPress={() => navigate('ChildProfileEditor', { id: profile.id })}
          />
        </Row>
        {CHILD_DETAIL_FIELDS.filter(field => profile[field]).map(field => (
          <Column key={field} gap="none">
            <AppText variant="label" color="muted">
              {t(`fields.${field}.label`)}
            </AppText>
            <AppText direction={getTextDirection(profile[field])}>{profile[field]}</AppText>
          </Column>
        ))}
      </Column>
      <ChoiceRow
        role="switch"
        title={t('shareProfile.title')}
        description={t('shareProfile.description')}
        isChecked={profile.isSharedWithAssistant}
        onChange={isSharedWithAssistant => updateProfile({ isSharedWithAssistant })}
      />
      {profile.isSharedWithAssistant && (
        <ChoiceRow
          role="switch"
          title={t('sharePatterns.title')}
          description={t('sharePatterns.description')}
          isChecked={profile.sharesPatternsWithAssistant}
          onChange={sharesPatternsWithAssistant => updateProfile({ sharesPatternsWithAssistant })}
        />
      )}
    </RowGroup>
  );
}

export function ChildProfilesScreen(): ReactElement {
  const { t } = useTranslation('child-profiles');
  const { navigate } = useNavigator();
  const profiles = useChildProfiles();
  const { isLoading, error, refetch } = useChildProfilesStatus();

  function renderContent(): ReactElement {
    if (isLoading) return <Skeleton />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (profiles.length === 0)
      return (
        <EmptyState icon="account-heart-outline" title={t('empty.title')} text={t('empty.text')} />
      );
    return (
      <>
        <AppText color="muted">{t('intro')}</AppText>
        <RejectedWrites
          selectEntries={childProfileWriter.selectEntries}
          getName={profile => profile.nickname}
        />
        {profiles.map(profile => (
          <ChildCard key={profile.id} profile={profile} />
        ))}
      </>
    );
  }

  return (
    <Screen
      title={t('title')}
      onRefresh={refetch}
      footer={
        profiles.length < MAX_CHILD_PROFILE_COUNT && (
          <Button icon="plus" label={t('add')} onPress={() => navigate('ChildProfileEditor')} />
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ details: { padding: SPACING.lg } });
