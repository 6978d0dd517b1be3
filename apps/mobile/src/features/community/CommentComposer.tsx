import { commentFormSchema, type Comment } from '@steadykin/domain/community';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { IconButton } from '../../ui/Button';
import { FormTextField, useSchemaForm } from '../../ui/form';
import { Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { MIN_TOUCH_TARGET, RADIUS } from '../../ui/tokens';
import { publishCommentDraft } from './actions';
import { AcceptRulesButton, CommunityRules } from './CommunityRules';
import { commentDraftChanged } from './drafts-slice';

export function CommentComposer({
  postId,
  onPublished,
}: {
  postId: string;
  onPublished(comment: Comment): void;
}): ReactElement {
  const { t } = useTranslation('community');
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.communityDrafts.commentByPostId[postId] ?? '');
  const hasAcceptedRules = useAppSelector(state => state.communityDrafts.hasAcceptedRules);
  const [isShowingRules, setIsShowingRules] = useState(false);
  const form = useSchemaForm(commentFormSchema, { body: draft });

  function publishComment(): void {
    setIsShowingRules(false);
    const comment = dispatch(publishCommentDraft(postId));
    form.reset({ body: '' });
    if (comment) onPublished(comment);
  }

  return (
    <Row align="flex-end">
      <Column grows>
        <FormTextField
          control={form.control}
          name="body"
          label={t('comments.write')}
          placeholder={t('comments.write')}
          isLabelHidden
          multiline
          onChangeText={body => dispatch(commentDraftChanged({ postId, body }))}
          style={styles.input}
        />
      </Column>
      <IconButton
        icon="send"
        variant="filled"
        label={t('comments.send')}
        onPress={form.handleSubmit(
          hasAcceptedRules ? publishComment : () => setIsShowingRules(true)
        )}
      />
      {isShowingRules && (
        <Sheet title={t('rules.title')} onClose={() => setIsShowingRules(false)}>
          <CommunityRules />
          <AcceptRulesButton onAccepted={publishComment} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_TARGET, maxHeight: 140, borderRadius: RADIUS.pill },
});
