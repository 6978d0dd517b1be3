import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { playSelectionHaptic } from '../../platform/haptics';
import { useAppDispatch, useAppStore } from '../../sync/store-types';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Tag } from '../../ui/Chip';
import { useConfirm } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { deletePost } from './actions';
import { AuthorLine, BodyText, CardAction, TranslateAction } from './contribution-parts';
import { postDraftChanged, postDraftPhotoChanged } from './drafts-slice';
import type { DisplayedPost } from './outbox-overlay';
import { SendStatus } from './SendStatus';
import { useTranslatedBody } from './use-translated-body';
import { likeWrite } from './writes';

const PREVIEW_LINE_COUNT = 6;

/** Moves a rejected post back into the draft. */
function EditRejectedPostButton({ post }: { post: DisplayedPost }): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { dispatch, getState } = useAppStore();
  const { navigate } = useNavigator();
  const requestConfirmation = useConfirm();

  async function restoreDraft(): Promise<void> {
    const hasOtherDraft = getState().communityDrafts.post.body !== '';
    const confirmation = { title: t('compose.replaceDraft'), confirmLabel: t('common:continue') };
    if (hasOtherDraft && !(await requestConfirmation(confirmation))) return;
    dispatch(postDraftChanged({ topic: post.topic, body: post.body }));
    dispatch(postDraftPhotoChanged(post.imageUrl));
    dispatch(deletePost(post.id));
    navigate('NewPost');
  }

  return <Button label={t('common:edit')} variant="text" onPress={() => void restoreDraft()} />;
}

interface PostCardProps {
  post: DisplayedPost;
  /** Shortens the text and opens the post on a press. */
  isPreview?: boolean;
  onOpenMenu(post: DisplayedPost): void;
}

export const PostCard = memo(function PostCard({
  post,
  isPreview,
  onOpenMenu,
}: PostCardProps): ReactElement {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { navigate } = useNavigator();
  const { formatNumber } = useFormatters();
  const body = useTranslatedBody('post', post);
  const openPost = (): void => navigate('Post', { id: post.id });

  function toggleLike(): void {
    playSelectionHaptic();
    dispatch(likeWrite.enqueue({ postId: post.id, isLiked: !post.isLiked }));
  }

  const content = (
    <>
      <BodyText body={body} lineCount={isPreview ? PREVIEW_LINE_COUNT : undefined} />
      {post.imageUrl ? (
        <Image
          source={{ uri: post.imageUrl }}
          recyclingKey={post.id}
          contentFit={isPreview ? 'cover' : 'contain'}
          accessible
          accessibilityLabel={t('post.photo')}
          style={[styles.photo, { aspectRatio: isPreview ? 16 / 9 : 1 }]}
        />
      ) : null}
    </>
  );

  return (
    <Card style={styles.card}>
      <AuthorLine contribution={post} trailing={<Tag label={t(`topics.${post.topic}`)} />} />
      {isPreview ? (
        <Touchable
          testID="post-preview"
          label={body.isTranslated ? `${t('translation.notice')}: ${body.text}` : body.text}
          accessibilityHint={t('post.openHint')}
          onPress={openPost}
          style={styles.preview}
        >
          {content}
        </Touchable>
      ) : (
        content
      )}
      <SendStatus contribution={post} rejectionActions={<EditRejectedPostButton post={post} />} />
      <Row wraps isSpaced gap="none" style={styles.actions}>
        <Row>
          {!post.createEntry?.rejection && (
            <CardAction
              icon={post.isLiked ? 'heart' : 'heart-outline'}
              color={post.isLiked ? 'primary' : 'muted'}
              text={formatNumber(post.likeCount)}
              label={t('post.like', { total: post.likeCount })}
              isSelected={post.isLiked}
              onPress={toggleLike}
            />
          )}
          {isPreview && !post.createEntry?.rejection && (
            <CardAction
              icon="comment-outline"
              text={formatNumber(post.commentCount)}
              label={t('comments.heading', { total: post.commentCount })}
              onPress={openPost}
            />
          )}
        </Row>
        <Row gap="none" style={styles.endActions}>
          <TranslateAction body={body} />
          <IconButton
            icon="dots-horizontal"
            label={t('menu.titles.post')}
            onPress={() => onOpenMenu(post)}
          />
        </Row>
      </Row>
    </Card>
  );
});

const useStyles = createStyles(colors => ({
  card: { paddingBottom: SPACING.xs },
  preview: { gap: SPACING.sm },
  photo: { width: '100%', borderRadius: RADIUS.small, backgroundColor: colors.surfaceVariant },
  actions: { marginTop: -SPACING.sm, marginEnd: -SPACING.md },
  endActions: { marginStart: 'auto' },
}));
