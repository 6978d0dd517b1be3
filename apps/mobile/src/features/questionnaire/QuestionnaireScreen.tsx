import { QUESTIONNAIRE_ITEM_COUNT } from '@steadykin/domain/questionnaire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../../platform/ids';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useConfirm } from '../../ui/confirm';
import { useNavigator } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/tokens';
import { AgeForm } from './AgeForm';
import { draftCleared, draftStarted, type QuestionnaireDraft } from './draft-slice';
import { PastResults } from './PastResults';

function ResumeCard({ draft }: { draft: QuestionnaireDraft }): ReactElement {
  const { t } = useTranslation(['questionnaire', 'common']);
  const { navigate } = useNavigator();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const answeredCount = Object.keys(draft.answers).length;
  const progressText = t('resume.progress', {
    months: draft.childAgeMonths,
    answered: answeredCount,
    total: QUESTIONNAIRE_ITEM_COUNT,
  });

  async function discardDraft(): Promise<void> {
    const confirmation = {
      title: t('resume.restartTitle'),
      message: t('resume.restartText'),
      confirmLabel: t('resume.restart'),
      isDestructive: true,
    };
    if (answeredCount === 0 || (await requestConfirmation(confirmation))) dispatch(draftCleared());
  }

  return (
    <Card style={{ gap: SPACING.md }}>
      <AppText variant="heading">{t('resume.title')}</AppText>
      <AppText color="muted">{progressText}</AppText>
      <ProgressBar fraction={answeredCount / QUESTIONNAIRE_ITEM_COUNT} label={progressText} />
      <Button label={t('common:continue')} onPress={() => navigate('QuestionnaireItem')} />
      <Button label={t('resume.restart')} variant="text" onPress={discardDraft} />
    </Card>
  );
}

export function QuestionnaireScreen(): ReactElement {
  const { t } = useTranslation('questionnaire');
  const { navigate } = useNavigator();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.questionnaire.draft);

  function startDraft(childAgeMonths: number): void {
    dispatch(draftStarted({ resultId: createId(), childAgeMonths }));
    navigate('QuestionnaireItem');
  }

  return (
    <Screen title={t('title')}>
      <AppText variant="display">{t('intro.title')}</AppText>
      <AppText color="muted">{t('intro.text')}</AppText>
      {draft ? <ResumeCard draft={draft} /> : <AgeForm onStart={startDraft} />}
      <Notice text={t('disclaimer')} />
      <PastResults />
    </Screen>
  );
}
