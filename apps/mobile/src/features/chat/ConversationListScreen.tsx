import type { Conversation } from '@steadykin/domain/chat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/error-text';
import { useFormatters } from '../../i18n/format';
import { discardCachedQuery } from '../../sync/retain-cached-queries';
import { useAppDispatch } from '../../sync/store-types';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useConfirm } from '../../ui/confirm';
import { Column, Row } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { ActionSheet } from '../../ui/OptionSheet';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/toast';
import { useIsolatedText } from '../../ui/use-isolated-text';
import { useDeleteConversationMutation, useListConversationsInfiniteQuery } from './endpoints';
import { RenameConversationSheet } from './RenameConversationSheet';
import { draftChanged } from './slices';

function ConversationRow({
  conversation,
  onOpenMenu,
}: {
  conversation: Conversation;
  onOpenMenu(): void;
}): ReactElement {
  const { t } = useTranslation('chat');
  const { navigate } = useNavigator();
  const { formatRelativeTime } = useFormatters();
  const { id, title, updatedAt } = conversation;
  const isolatedTitle = useIsolatedText(title);
  return (
    <Card isFlush>
      <Row gap="none">
        <Column grows>
          <ListRow
            title={isolatedTitle}
            description={formatRelativeTime(updatedAt)}
            trailing={null}
            onPress={() => navigate('Conversation', { id })}
          />
        </Column>
        <IconButton icon="dots-horizontal" label={t('options', { title })} onPress={onOpenMenu} />
      </Row>
    </Card>
  );
}

export function ConversationListScreen(): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const dispatch = useAppDispatch();
  const { navigate } = useNavigator();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const query = useListConversationsInfiniteQuery();
  const [deleteConversation] = useDeleteConversationMutation();
  const [menuTarget, setMenuTarget] = useState<Conversation>();
  const [renameTarget, setRenameTarget] = useState<Conversation>();
  // An untitled conversation has no message yet.
  const conversations = query.data?.pages
    .flatMap(page => page.items)
    .filter(({ title }) => title !== '');

  async function confirmDeletion({ id }: Conversation): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title'),
      message: t('delete.text'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteConversation(id);
    if (error) return showToast(getErrorText(error));
    dispatch(draftChanged({ key: id, text: '' }));
    dispatch(discardCachedQuery('getConversation', id));
    dispatch(discardCachedQuery('listMessages', id));
  }

  return (
    <Screen
      title={t('common:tabs.Chat')}
      isScrollable={false}
      footer={<Button icon="plus" label={t('newChat')} onPress={() => navigate('Conversation')} />}
    >
      <PagedList
        query={query}
        data={conversations}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ConversationRow conversation={item} onOpenMenu={() => setMenuTarget(item)} />
        )}
        ListHeaderComponent={
          <RowGroup>
            <ListRow
              icon="phone-outline"
              title={t('startCall')}
              description={t('startCallText')}
              onPress={() => navigate('VoiceCall')}
            />
            <ListRow
              icon="account-heart-outline"
              title={t('childProfiles')}
              description={t('childProfilesText')}
              onPress={() => navigate('ChildProfiles')}
            />
          </RowGroup>
        }
        emptyState={{
          icon: 'chat-processing-outline',
          title: t('empty.title'),
          text: t('empty.text'),
        }}
      />
      {menuTarget && (
        <ActionSheet
          title={menuTarget.title}
          onClose={() => setMenuTarget(undefined)}
          actions={[
            {
              label: t('rename'),
              icon: 'pencil-outline',
              onPress: () => setRenameTarget(menuTarget),
            },
            {
              label: t('common:delete'),
              icon: 'delete-outline',
              isDestructive: true,
              onPress: () => void confirmDeletion(menuTarget),
            },
          ]}
        />
      )}
      {renameTarget && (
        <RenameConversationSheet
          conversation={renameTarget}
          onClose={() => setRenameTarget(undefined)}
        />
      )}
    </Screen>
  );
}
