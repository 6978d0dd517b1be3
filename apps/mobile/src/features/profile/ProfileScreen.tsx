import { resolveLanguage, type Language } from '@steadykin/domain';
import type { User } from '@steadykin/domain/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/error-text';
import { preferencesChanged, type ThemePreference } from '../../sync/preferences';
import { selectUser } from '../../sync/session';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row, Section } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { SelectRow } from '../../ui/OptionSheet';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/toast';
import { useUpdateUserMutation } from '../account/endpoints';
import { LanguageRow } from '../account/LanguageRow';
import { useSignOut } from '../account/use-sign-out';
import { useGetPremiumStatusQuery } from '../subscriptions/endpoints';
import { useStatusText } from '../subscriptions/use-status-text';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];

function IdentityCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { navigate } = useNavigator();
  return (
    <Card
      label={`${t('edit.title')}, ${user.displayName}`}
      onPress={() => navigate('ProfileEditor')}
    >
      <Row gap="lg">
        <Avatar name={user.displayName} size={56} />
        <Column gap="none" grows>
          <AppText variant="heading" role="none">
            {user.displayName}
          </AppText>
          <AppText variant="caption" color="muted">
            {t(`common:roles.${user.role}`)}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={1} ellipsizeMode="middle">
            {user.authId}
          </AppText>
        </Column>
        <Icon name="pencil-outline" color="primary" />
      </Row>
    </Card>
  );
}

function SettingsGroup(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const dispatch = useAppDispatch();
  const { navigate } = useNavigator();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const theme = useAppSelector(state => state.preferences.theme);
  const accountLanguage = useAppSelector(state => state.session.user?.language ?? 'en');
  const [updateUser] = useUpdateUserMutation();

  async function saveLanguage(language: Language): Promise<void> {
    const { error } = await updateUser({ language });
    if (!error) return;
    // The account's language is applied at every start, so an unsaved choice would not last.
    dispatch(preferencesChanged({ language: resolveLanguage(accountLanguage) }));
    showToast(getErrorText(error));
  }

  return (
    <RowGroup>
      <ListRow
        icon="bell-outline"
        title={t('common:notifications')}
        onPress={() => navigate('NotificationSettings')}
      />
      <LanguageRow onChange={saveLanguage} />
      <SelectRow
        icon="theme-light-dark"
        title={t('theme')}
        options={THEMES.map(value => ({ value, label: t(`themes.${value}`) }))}
        value={theme}
        onChange={value => dispatch(preferencesChanged({ theme: value }))}
      />
    </RowGroup>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { navigate } = useNavigator();
  const signOut = useSignOut();
  const getStatusText = useStatusText();
  const user = useAppSelector(selectUser);
  const { data: status } = useGetPremiumStatusQuery();

  return (
    <Screen title={t('title')}>
      {user && <IdentityCard user={user} />}
      <RowGroup>
        <ListRow
          icon="star-four-points-outline"
          tone="pending"
          title={t('common:premium')}
          description={status && getStatusText(status)}
          onPress={() => navigate('Paywall')}
        />
        {user?.isStaff && (
          <ListRow
            icon="shield-account-outline"
            title={t('links.admin')}
            onPress={() => navigate('Admin')}
          />
        )}
      </RowGroup>
      <Section title={t('groups.yours')}>
        <RowGroup>
          <ListRow
            icon="human-male-child"
            title={t('links.children')}
            onPress={() => navigate('ChildProfiles')}
          />
          <ListRow
            icon="bookmark-outline"
            title={t('links.saved')}
            onPress={() => navigate('SavedResources')}
          />
          <ListRow
            icon="package-variant-closed"
            title={t('links.orders')}
            onPress={() => navigate('Orders')}
          />
        </RowGroup>
      </Section>
      <Section title={t('groups.settings')}>
        <SettingsGroup />
      </Section>
      <Section title={t('groups.privacy')}>
        <RowGroup>
          <ListRow
            icon="account-cancel-outline"
            title={t('links.blocked')}
            onPress={() => navigate('BlockedUsers')}
          />
          <ListRow
            icon="cellphone-key"
            title={t('devices.title')}
            onPress={() => navigate('Devices')}
          />
          <ListRow
            icon="database-outline"
            title={t('links.data')}
            description={t('links.dataText')}
            onPress={() => navigate('DataControls')}
          />
        </RowGroup>
      </Section>
      <Section title={t('groups.help')}>
        <RowGroup>
          <ListRow
            icon="help-circle-outline"
            title={t('links.helpCenter')}
            onPress={() => navigate('HelpCenter')}
          />
          <ListRow
            icon="message-star-outline"
            title={t('links.feedback')}
            onPress={() => navigate('Feedback')}
          />
        </RowGroup>
      </Section>
      <Section title={t('groups.about')}>
        <RowGroup>
          <ListRow
            icon="file-document-outline"
            title={t('common:terms')}
            onPress={() => navigate('Legal', { document: 'terms' })}
          />
          <ListRow
            icon="shield-lock-outline"
            title={t('common:privacy')}
            onPress={() => navigate('Legal', { document: 'privacy' })}
          />
          <ListRow
            icon="information-outline"
            title={t('about.title')}
            onPress={() => navigate('About')}
          />
        </RowGroup>
      </Section>
      <Button variant="outlined" icon="logout" label={t('signOut')} onPress={signOut} />
    </Screen>
  );
}
