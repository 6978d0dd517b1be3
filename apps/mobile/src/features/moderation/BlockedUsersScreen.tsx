import type { RestrictedUser } from '@steadykin/domain/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/error-text';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/toast';
import { useListBlockedUsersQuery, useSetUserBlockedMutation } from './endpoints';

function BlockedUserRow({ user }: { user: RestrictedUser }): ReactElement {
  const { t } = useTranslation('moderation');
  const showToast = useToast();
  const getErrorText = useErrorText();
  const [setUserBlocked, { isLoading }] = useSetUserBlockedMutation();

  async function unblockUser(): Promise<void> {
    const { error } = await setUserBlocked({ userId: user.id, isBlocked: false });
    showToast(error ? getErrorText(error) : t('blocks.unblocked', { name: user.displayName }));
  }

  return (
    <ListRow
      title={user.displayName}
      trailing={
        <Button
          label={t('blocks.unblock')}
          accessibleName={t('blocks.unblockName', { name: user.displayName })}
          variant="text"
          isBusy={isLoading}
          onPress={() => void unblockUser()}
        />
      }
    />
  );
}

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const { navigate } = useNavigator();
  const query = useListBlockedUsersQuery();
  return (
    <Screen title={t('blocks.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="account-cancel-outline"
              title={t('blocks.emptyTitle')}
              text={t('blocks.emptyText')}
              action={{ label: t('blocks.openCommunity'), onPress: () => navigate('Community') }}
            />
          ) : (
            <>
              <AppText color="muted">{t('blocks.explanation')}</AppText>
              <RowGroup>
                {items.map(user => (
                  <BlockedUserRow key={user.id} user={user} />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
