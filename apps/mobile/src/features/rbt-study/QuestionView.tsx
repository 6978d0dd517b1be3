import type { ExamQuestion, QuestionGraph } from '@steadykin/domain/rbt-study';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { playSelectionHaptic } from '../../platform/haptics';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { LineChart } from '../../ui/charts/LineChart';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { TaskCaption } from './parts';

const GRAPH_TICK_COUNT = 10;

export function getOptionLetter(optionIndex: number): string {
  return 'ABCD'.charAt(optionIndex);
}

function GraphCard({ graph }: { graph: QuestionGraph }): ReactElement {
  const { t } = useTranslation('rbt-study');
  const phaseText = graph.phaseChangeAfter
    ? t('question.phaseChange', { position: graph.phaseChangeAfter })
    : undefined;
  return (
    <Card>
      <AppText variant="label" direction="ltr">
        {graph.yLabel}
      </AppText>
      <LineChart
        title={[graph.yLabel, graph.xLabel, phaseText].filter(Boolean).join(', ')}
        data={graph.values.map((value, index) => ({ label: String(index + 1), value }))}
        maxValue={graph.maxValue}
        breakAfterCount={graph.phaseChangeAfter}
        tickCount={GRAPH_TICK_COUNT}
      />
      <AppText variant="label" direction="ltr" isCentered>
        {graph.xLabel}
      </AppText>
    </Card>
  );
}

interface OptionProps {
  question: ExamQuestion;
  optionIndex: number;
  isChosen: boolean;
}

function SelectableOption({
  question,
  optionIndex,
  isChosen,
  onPress,
}: OptionProps & { onPress(): void }): ReactElement {
  const styles = useStyles();
  const letter = getOptionLetter(optionIndex);
  const color = isChosen ? 'onPrimaryContainer' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      label={`${letter}. ${question.options[optionIndex]}`}
      onPress={onPress}
      style={[styles.option, isChosen && styles.chosenOption]}
    >
      {isChosen ? (
        <Icon name="radiobox-marked" size={22} color="primary" />
      ) : (
        <AppText variant="bodyStrong" style={styles.marker}>
          {letter}
        </AppText>
      )}
      <AppText variant="bodyStrong" color={color} direction="ltr" style={styles.optionText}>
        {question.options[optionIndex]}
      </AppText>
    </Touchable>
  );
}

function GradedOption({ question, optionIndex, isChosen }: OptionProps): ReactElement {
  const { t } = useTranslation('rbt-study');
  const styles = useStyles();
  const isCorrect = optionIndex === question.correctIndex;
  const isMarked = isCorrect || isChosen;
  const color = isCorrect ? 'correct' : 'urgent';
  return (
    <View
      accessible
      style={[styles.option, isChosen && styles.wrongOption, isCorrect && styles.correctOption]}
    >
      {isMarked ? (
        <Icon name={isCorrect ? 'check-circle' : 'close-circle'} size={22} color={color} />
      ) : (
        <AppText variant="bodyStrong" style={styles.marker}>
          {getOptionLetter(optionIndex)}
        </AppText>
      )}
      <Column gap="xs" grows>
        <AppText variant="bodyStrong" direction="ltr">
          {question.options[optionIndex]}
        </AppText>
        {isMarked && (
          <AppText variant="label" color={color} style={styles.verdict}>
            {t(
              isChosen
                ? isCorrect
                  ? 'question.chosenCorrect'
                  : 'question.chosenWrong'
                : 'question.correctOption'
            )}
          </AppText>
        )}
        <AppText variant="caption" color={isMarked ? 'text' : 'muted'} direction="ltr">
          {question.optionExplanations?.[optionIndex]}
        </AppText>
      </Column>
    </View>
  );
}

interface QuestionViewProps {
  question: ExamQuestion;
  answer: number | null;
  /** Without it the options are graded and explained. */
  onAnswer?(optionIndex: number): void;
  /** Naming the task would hint at the answer, which the real exam does not do. */
  hidesTask?: boolean;
}

export function QuestionView({
  question,
  answer,
  onAnswer,
  hidesTask,
}: QuestionViewProps): ReactElement {
  const { t } = useTranslation('rbt-study');

  function chooseOption(optionIndex: number): void {
    playSelectionHaptic();
    onAnswer?.(optionIndex);
    if (question.correctIndex === undefined) return;
    AccessibilityInfo.announceForAccessibility(
      t(optionIndex === question.correctIndex ? 'question.chosenCorrect' : 'question.chosenWrong')
    );
  }

  return (
    <>
      {!hidesTask && <TaskCaption taskCode={question.taskCode} />}
      <AppText variant="bodyLarge" direction="ltr">
        {question.stem}
      </AppText>
      {question.graph && <GraphCard graph={question.graph} />}
      {/* Exam content is in English, so the letter is on the left in every interface language. */}
      <Column gap="sm" role={onAnswer ? 'radiogroup' : undefined} style={{ direction: 'ltr' }}>
        {question.options.map((_option, optionIndex) => {
          const props = { question, optionIndex, isChosen: optionIndex === answer };
          return onAnswer ? (
            <SelectableOption
              key={optionIndex}
              {...props}
              onPress={() => chooseOption(optionIndex)}
            />
          ) : (
            <GradedOption key={optionIndex} {...props} />
          );
        })}
      </Column>
    </>
  );
}

const useStyles = createStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  chosenOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  correctOption: { borderColor: colors.correct, backgroundColor: colors.correctContainer },
  wrongOption: { borderColor: colors.urgent, backgroundColor: colors.urgentContainer },
  marker: { minWidth: 22, flexShrink: 0, textAlign: 'center' },
  optionText: { flex: 1 },
  verdict: { alignSelf: 'flex-start' },
}));
