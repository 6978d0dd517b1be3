import type { AdminAccount } from '@steadykin/domain/admin';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, ChipBar, Tag } from '../../ui/Chip';
import { DateRow } from '../../ui/date-time-rows';
import { Column, Row } from '../../ui/layout';
import { RowGroup } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { DebouncedSearchField } from '../../ui/DebouncedSearchField';
import { AdminList } from './AdminList';
import { useGrantPremiumMutation, useListAdminAccountsInfiniteQuery } from './endpoints';
import { useSuspensionToggle } from './use-suspension';

const DEFAULT_GRANT_DURATION = { months: 3 };

function GrantSheet({
  account: { id, displayName, grantedUntil },
  onClose,
}: {
  account: AdminAccount;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const [grantPremium, { error, isLoading }] = useGrantPremiumMutation();
  const [lastDate, setLastDate] = useState(
    () =>
      (grantedUntil
        ? DateTime.fromISO(grantedUntil)
        : DateTime.now().plus(DEFAULT_GRANT_DURATION)
      ).toISODate() ?? ''
  );

  async function saveGrant(expiresAt: string | null): Promise<void> {
    if (!(await grantPremium({ id, expiresAt })).error) onClose();
  }

  return (
    <Sheet title={t('accounts.grantTitle', { name: displayName })} onClose={onClose}>
      <AppText>{t('accounts.grantText')}</AppText>
      <RowGroup>
        <DateRow title={t('accounts.lastDay')} value={lastDate} onChange={setLastDate} />
      </RowGroup>
      <ErrorNotice error={error} />
      <Button
        label={t('common:save')}
        isBusy={isLoading}
        onPress={() => void saveGrant(DateTime.fromISO(lastDate).endOf('day').toUTC().toISO())}
      />
      {grantedUntil ? (
        <Button
          variant="urgentText"
          label={t('accounts.withdraw')}
          isDisabled={isLoading}
          onPress={() => void saveGrant(null)}
        />
      ) : null}
    </Sheet>
  );
}

function AccountCard({
  account,
  onGrant,
}: {
  account: AdminAccount;
  onGrant(): void;
}): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { formatDate } = useFormatters();
  const toggleSuspension = useSuspensionToggle();
  const { displayName, authId, role, grantedUntil, isSuspended } = account;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={displayName} />
        <Column gap="none" grows>
          <AppText variant="bodyStrong">{displayName}</AppText>
          <AppText variant="caption" color="muted">
            {authId}
          </AppText>
        </Column>
      </Row>
      <Row wraps gap="xs">
        <Tag label={t(`common:roles.${role}`)} />
        {grantedUntil ? (
          <Tag
            tone="primary"
            label={t('accounts.grantedUntil', { date: formatDate(grantedUntil) })}
          />
        ) : null}
        {isSuspended && <Tag tone="urgent" label={t('accounts.suspended')} />}
      </Row>
      <Row wraps>
        <Button
          variant="tonal"
          label={t(grantedUntil ? 'accounts.changeGrant' : 'accounts.grant')}
          onPress={onGrant}
        />
        <Button
          variant={isSuspended ? 'text' : 'urgentText'}
          label={t(isSuspended ? 'accounts.reinstate' : 'accounts.suspend')}
          onPress={() => void toggleSuspension(account)}
        />
      </Row>
    </Card>
  );
}

export function AccountListScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const [searchText, setSearchText] = useState('');
  const [state, setState] = useState<'granted' | 'suspended'>('granted');
  const [accountToGrant, setAccountToGrant] = useState<AdminAccount>();
  const address = searchText || undefined;
  const query = useListAdminAccountsInfiniteQuery({ address, state });
  const controls = (
    <>
      <DebouncedSearchField label={t('accounts.search')} onSearch={setSearchText} />
      {!address && (
        <ChipBar>
          {(['granted', 'suspended'] as const).map(value => (
            <Chip
              key={value}
              label={t(`accounts.${value}`)}
              isSelected={value === state}
              onPress={() => setState(value)}
            />
          ))}
        </ChipBar>
      )}
    </>
  );
  return (
    <Screen title={t('accounts.title')} isScrollable={false}>
      <AdminList
        query={query}
        controls={controls}
        emptyState={{
          icon: 'account-search-outline',
          title: t(address ? 'common:noMatches' : 'list.emptyTitle'),
          text: t('accounts.emptyText'),
        }}
        keyExtractor={account => account.id}
        renderItem={({ item: account }) => (
          <AccountCard account={account} onGrant={() => setAccountToGrant(account)} />
        )}
      />
      {accountToGrant && (
        <GrantSheet account={accountToGrant} onClose={() => setAccountToGrant(undefined)} />
      )}
    </Screen>
  );
}
