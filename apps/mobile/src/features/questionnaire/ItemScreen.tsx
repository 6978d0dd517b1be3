import { QUESTIONNAIRE_ITEM_COUNT, type QuestionnaireItem } from '@steadykin/domain/questionnaire';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { createId } from '../../platform/ids';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { ChoiceRow } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { ErrorNotice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { QueryView, Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { draftCleared, itemAnswered, itemOpened, type QuestionnaireDraft } from './draft-slice';
import { useCreateQuestionnaireResultMutation, useGetQuestionnaireQuery } from './endpoints';

function ItemView({
  item,
  answer,
}: {
  item: QuestionnaireItem;
  answer: boolean | undefined;
}): ReactElement {
  const { t } = useTranslation(['questionnaire', 'common']);
  const dispatch = useAppDispatch();
  // The route does not change between items, so a screen reader would not announce the new one.
  useEffect(() => AccessibilityInfo.announceForAccessibility(item.text), [item.text]);
  return (
    <>
      <AppText variant="title">{item.text}</AppText>
      <AppText variant="label" color="muted">
        {t('item.example')}
      </AppText>
      <AppText variant="bodyLarge">{item.example}</AppText>
      {/* At the bottom, the answers stay under the thumb whatever the question's length. */}
      <Column style={{ marginTop: 'auto' }}>
        <AppText variant="caption" color="muted">
          {t('item.hint')}
        </AppText>
        {[true, false].map(value => (
          <Card key={String(value)} isFlush tone={value === answer ? 'primary' : undefined}>
            <ChoiceRow
              role="radio"
              title={t(value ? 'common:yes' : 'common:no')}
              isChecked={value === answer}
              onChange={() =>
                dispatch(itemAnswered({ itemId: item.id, answer: value, resultId: createId() }))
              }
            />
          </Card>
        ))}
      </Column>
    </>
  );
}

function DraftScreen({
  draft,
  onSubmitted,
}: {
  draft: QuestionnaireDraft;
  onSubmitted(resultId: string): void;
}): ReactElement {
  const { t } = useTranslation(['questionnaire', 'common']);
  const dispatch = useAppDispatch();
  const { resultId, childAgeMonths, itemIndex, answers } = draft;
  const query = useGetQuestionnaireQuery({ ageMonths: childAgeMonths, language: useLanguage() });
  const [createResult, submission] = useCreateQuestionnaireResultMutation();
  const items = query.currentData?.items ?? [];
  const item = items[itemIndex];
  const isLastItem = itemIndex === QUESTIONNAIRE_ITEM_COUNT - 1;
  const title = t('item.title', { number: itemIndex + 1, total: QUESTIONNAIRE_ITEM_COUNT });

  async function submitAnswers(): Promise<void> {
    const unansweredIndex = items.findIndex(({ id }) => answers[id] === undefined);
    if (unansweredIndex >= 0) return void dispatch(itemOpened(unansweredIndex));
    const { data } = await createResult({
      id: resultId,
      childAgeMonths,
      answers: items.map(({ id }) => answers[id] === true),
    });
    if (data) onSubmitted(data.id);
  }

  const footer = item && (
    <>
      {isLastItem && <ErrorNotice error={submission.error} />}
      <Row align="stretch">
        {itemIndex > 0 && (
          <Button
            label={t('item.previous')}
            variant="outlined"
            isDisabled={submission.isLoading}
            onPress={() => dispatch(itemOpened(itemIndex - 1))}
            style={{ flex: 1 }}
          />
        )}
        <Button
          label={t(isLastItem ? 'item.finish' : 'common:next')}
          isDisabled={answers[item.id] === undefined}
          isBusy={submission.isLoading}
          onPress={isLastItem ? submitAnswers : () => dispatch(itemOpened(itemIndex + 1))}
          style={{ flex: 1 }}
        />
      </Row>
    </>
  );

  return (
    // The key scrolls each item to its top, which matters at large text sizes.
    <Screen key={itemIndex} title={title} footer={footer}>
      <ProgressBar fraction={(itemIndex + 1) / QUESTIONNAIRE_ITEM_COUNT} label={title} />
      <QueryView query={query}>
        {() => item && <ItemView item={item} answer={answers[item.id]} />}
      </QueryView>
    </Screen>
  );
}

export function ItemScreen(): ReactElement {
  const { t } = useTranslation('questionnaire');
  const { replace } = useNavigator();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.questionnaire.draft);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function openResult(id: string): void {
    setIsSubmitted(true);
    dispatch(draftCleared());
    replace('QuestionnaireResult', { id });
  }

  if (draft) return <DraftScreen draft={draft} onSubmitted={openResult} />;
  return (
    <Screen title={t('title')}>
      {isSubmitted ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="clipboard-text-outline"
          title={t('intro.title')}
          action={{ label: t('intro.start'), onPress: () => replace('Questionnaire') }}
        />
      )}
    </Screen>
  );
}
