import type { Comment, Post } from '@steadykin/domain/community';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/error-text';
import { useAppDispatch, useAppSelector, useAppStore } from '../../sync/store-types';
import { useConfirm } from '../../ui/confirm';
import { ActionSheet, type SheetAction } from '../../ui/OptionSheet';
import { useToast } from '../../ui/toast';
import { moderationApi } from '../moderation/endpoints';
import { ReportSheet } from '../moderation/ReportSheet';
import { deleteComment, deletePost } from './actions';
import { removeCachedAuthor } from './cache-updates';

interface ContributionMenuProps {
  target: Post | Comment;
  onClose(): void;
  /** Called once the target is deleted or its author blocked. */
  onRemoved?(): void;
}

/** Delete for the user's own post or comment; Report and Block for anyone else's. */
export function ContributionMenu({
  target,
  onClose,
  onRemoved,
}: ContributionMenuProps): ReactElement | null {
  const { t } = useTranslation(['community', 'common', 'moderation']);
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const userId = useAppSelector(state => state.session.user?.id);
  const [openSheet, setOpenSheet] = useState<'actions' | 'report' | null>('actions');
  const type = 'postId' in target ? 'comment' : 'post';
  const { authorId, authorName: name } = target;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`menu.deleteTitles.${type}`),
      message: t('menu.deleteText'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dispatch('postId' in target ? deleteComment(target) : deletePost(target.id));
    onRemoved?.();
  }

  async function confirmBlock(blockedUserId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('moderation:blocks.blockName', { name }),
      message: t('moderation:blocks.explanation'),
      confirmLabel: t('moderation:blocks.block'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await dispatch(
      moderationApi.endpoints.setUserBlocked.initiate({ userId: blockedUserId, isBlocked: true })
    );
    showToast(error ? getErrorText(error) : t('moderation:blocks.blocked', { name }));
    if (error) return;
    removeCachedAuthor(store, blockedUserId);
    onRemoved?.();
  }

  function listActions(): SheetAction[] {
    if (authorId === userId) {
      const label = t('common:delete');
      return [{ label, icon: 'trash-can-outline', isDestructive: true, onPress: confirmDeletion }];
    }
    const actions: SheetAction[] = [
      { label: t('menu.report'), icon: 'flag-outline', onPress: () => setOpenSheet('report') },
    ];
    if (authorId) {
      actions.push({
        label: t('moderation:blocks.blockName', { name }),
        icon: 'account-cancel-outline',
        onPress: () => void confirmBlock(authorId),
      });
    }
    return actions;
  }

  // `ActionSheet` closes itself before it runs an action, which may then open the report sheet.
  useEffect(() => {
    if (openSheet === null) onClose();
  }, [openSheet, onClose]);

  if (openSheet === null) return null;
  return openSheet === 'report' ? (
    <ReportSheet targetType={type} targetId={target.id} onClose={onClose} />
  ) : (
    <ActionSheet
      title={t(`menu.titles.${type}`)}
      actions={listActions()}
      onClose={() => setOpenSheet(null)}
    />
  );
}
