import { BANDS, type Band, type QuestionnaireResult } from '@steadykin/domain/questionnaire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorText } from '../../i18n/error-text';
import { useLanguage } from '../../i18n/language';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useConfirm } from '../../ui/confirm';
import { Column, Row, Section } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { useToast } from '../../ui/toast';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useOpenUrl } from '../../ui/use-open-url';
import {
  useDeleteQuestionnaireResultMutation,
  useGetQuestionnaireResultQuery,
  useListQuestionnaireResultsInfiniteQuery,
} from './endpoints';
import { NextSteps } from './NextSteps';
import { getHeadline, getScoreText } from './result-text';
import { SummaryButton } from './SummaryButton';

const CDC_MILESTONES_URL = 'https://www.cdc.gov/act-early/milestones/index.html';
const VALIDATED_SCREENER_URL = 'https://www.mchatscreen.com/';
const VALIDATED_SCREENER_MAX_AGE_MONTHS = 30;
/** Three labels share one row. */
const MAX_BAND_FONT_SCALE = 1.3;

/** Repeats the headline as a picture, so it is hidden from screen readers. */
function BandScale({ selectedBand }: { selectedBand: Band }): ReactElement {
  const { t } = useTranslation('questionnaire');
  const { colors } = useTheme();
  return (
    <Row aria-hidden gap="xs" align="flex-start">
      {BANDS.map(band => {
        const isSelected = band === selectedBand;
        return (
          <Column key={band} gap="xs" grows>
            <View
              style={{
                height: SPACING.sm,
                borderRadius: RADIUS.round,
                backgroundColor: isSelected ? colors.primary : colors.surfaceVariant,
              }}
            />
            <AppText
              variant={isSelected ? 'label' : 'caption'}
              color={isSelected ? 'text' : 'muted'}
              isCentered
              maxFontSizeMultiplier={MAX_BAND_FONT_SCALE}
            >
              {t(`bands.${band}`)}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

function DeleteButton({ resultId }: { resultId: string }): ReactElement {
  const { t } = useTranslation(['questionnaire', 'common']);
  const { goBack } = useNavigator();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const [deleteResult, deletion] = useDeleteQuestionnaireResultMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title'),
      message: t('delete.text'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteResult(resultId);
    if (error) showToast(getErrorText(error));
    else goBack();
  }

  return (
    <Button
      label={t('delete.button')}
      icon="delete-outline"
      variant="urgentText"
      isBusy={deletion.isLoading}
      onPress={confirmDeletion}
    />
  );
}

function ResultDetails({ result }: { result: QuestionnaireResult }): ReactElement {
  const { t } = useTranslation('questionnaire');
  const openUrl = useOpenUrl();
  const concerns = result.items.filter(
    (item, index) => result.answers[index] === item.concernAnswer
  );
  return (
    <>
      <Card>
        <AppText variant="caption" color="muted">
          {getScoreText(result, t)}
        </AppText>
        <AppText variant="display">{getHeadline(result, t)}</AppText>
        <BandScale selectedBand={result.band} />
      </Card>
      {result.hasSkillLoss && (
        <Notice tone="pending" icon="stethoscope" text={t('result.skillLoss')} />
      )}
      <Notice text={t('disclaimer')} />
      <Section title={t('result.nextSteps')}>
        <NextSteps result={result} />
      </Section>
      {concerns.length > 0 && (
        <Section title={t('result.concerns')}>
          <RowGroup>
            {concerns.map(item => (
              <ListRow
                key={item.id}
                title={item.text}
                description={t(item.concernAnswer ? 'result.answeredYes' : 'result.answeredNo')}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('result.learnMore')}>
        <RowGroup>
          <ListRow
            title={t('result.milestones')}
            description="cdc.gov"
            icon="web"
            onPress={() => openUrl(CDC_MILESTONES_URL)}
          />
          {result.childAgeMonths <= VALIDATED_SCREENER_MAX_AGE_MONTHS && (
            <ListRow
              title={t('result.validatedScreener')}
              description="mchatscreen.com"
              icon="web"
              onPress={() => openUrl(VALIDATED_SCREENER_URL)}
            />
          )}
        </RowGroup>
      </Section>
      <AppText variant="caption" color="muted">
        {t('source')}
      </AppText>
      <DeleteButton resultId={result.id} />
    </>
  );
}

export function ResultScreen(): ReactElement {
  const { t } = useTranslation(['questionnaire', 'resources']);
  const { navigate } = useNavigator();
  const { id } = useRouteParams<'QuestionnaireResult'>();
  const query = useGetQuestionnaireResultQuery({ id, language: useLanguage() });
  // The list is stored on the phone, so the summary opens in a clinic with no signal.
  const listedResult = useListQuestionnaireResultsInfiniteQuery()
    .currentData?.pages.flatMap(page => page.items)
    .find(item => item.id === id);
  const result = query.currentData ?? listedResult;
  const footer = result && (
    <>
      <Button label={t('resources:findHelp')} onPress={() => navigate('Resources')} />
      <SummaryButton result={result} />
    </>
  );
  return (
    <Screen title={t('result.title')} footer={footer}>
      <QueryView query={{ ...query, currentData: result }}>
        {data => <ResultDetails result={data} />}
      </QueryView>
    </Screen>
  );
}
