import { detectCrisis } from '@steadykin/assistant/crisis';
import { MAX_POST_LENGTH, postFormSchema, TOPICS } from '@steadykin/domain/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { Button } from '../../ui/Button';
import { FormTextField, useSchemaForm } from '../../ui/form';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { SelectRow } from '../../ui/OptionSheet';
import { PhotoField } from '../../ui/PhotoField';
import { Screen } from '../../ui/Screen';
import { useGetSuspensionStatusQuery } from '../moderation/endpoints';
import { publishPostDraft } from './actions';
import { AcceptRulesButton, CommunityRules } from './CommunityRules';
import { postDraftChanged, postDraftPhotoChanged } from './drafts-slice';

const COUNTER_THRESHOLD_LENGTH = 0.8 * MAX_POST_LENGTH;

function PostForm(): ReactElement {
  const { t } = useTranslation(['community', 'moderation']);
  const dispatch = useAppDispatch();
  const { navigate, replace } = useNavigator();
  const { formatNumber } = useFormatters();
  const draft = useAppSelector(state => state.communityDrafts.post);
  const photo = useAppSelector(state => state.postDraftPhoto.dataUri);
  const isSuspended = useGetSuspensionStatusQuery().data?.isSuspended;
  const form = useSchemaForm(postFormSchema, draft);

  function publishPost(): void {
    const post = dispatch(publishPostDraft());
    if (!post) return;
    // The post's own screen shows its author the crisis card.
    if (detectCrisis(post.body)) replace('Post', { id: post.id });
    else navigate('Community');
  }

  return (
    <Screen
      title={t('compose.title')}
      footer={
        <Button
          label={t('compose.submit')}
          isDisabled={isSuspended}
          onPress={form.handleSubmit(publishPost)}
        />
      }
    >
      {isSuspended && <Notice tone="pending" text={t('moderation:errors.suspended')} />}
      <FormTextField
        control={form.control}
        name="body"
        label={t('compose.body')}
        placeholder={t('compose.placeholder')}
        hint={
          draft.body.length > COUNTER_THRESHOLD_LENGTH
            ? `${formatNumber(draft.body.length)} / ${formatNumber(MAX_POST_LENGTH)}`
            : t('compose.hint')
        }
        multiline
        onChangeText={body => dispatch(postDraftChanged({ body }))}
        style={styles.input}
      />
      <PhotoField value={photo} onChange={dataUri => dispatch(postDraftPhotoChanged(dataUri))} />
      <RowGroup>
        <SelectRow
          title={t('filters.topic')}
          icon="tag-outline"
          options={TOPICS.map(value => ({ value, label: t(`topics.${value}`) }))}
          value={draft.topic}
          onChange={topic => dispatch(postDraftChanged({ topic }))}
        />
        <ListRow
          title={t('rules.title')}
          icon="shield-check-outline"
          onPress={() => navigate('CommunityRules')}
        />
      </RowGroup>
    </Screen>
  );
}

export function NewPostScreen(): ReactElement {
  const { t } = useTranslation('community');
  const hasAcceptedRules = useAppSelector(state => state.communityDrafts.hasAcceptedRules);
  if (hasAcceptedRules) return <PostForm />;
  return (
    <Screen title={t('rules.title')} footer={<AcceptRulesButton />}>
      <CommunityRules />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 160, maxHeight: 280 } });
