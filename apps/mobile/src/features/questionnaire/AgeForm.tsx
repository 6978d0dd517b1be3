import { MAX_CHILD_AGE_MONTHS, MIN_CHILD_AGE_MONTHS } from '@steadykin/domain/questionnaire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { normalizeDigits } from '../../i18n/typed-text';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useNavigator } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { SPACING } from '../../ui/tokens';
import { TextField } from '../../ui/TextField';

const MONTHS_PER_YEAR = 12;

type AgeProblem = 'invalid' | 'tooYoung' | 'tooOld';

function parseMonths(text: string): number | undefined {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : undefined;
}

export function AgeForm({ onStart }: { onStart(childAgeMonths: number): void }): ReactElement {
  const { t } = useTranslation(['questionnaire', 'resources']);
  const { navigate } = useNavigator();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<AgeProblem>();

  function submitAge(): void {
    const months = parseMonths(text);
    if (months === undefined) return setProblem('invalid');
    Keyboard.dismiss();
    if (months < MIN_CHILD_AGE_MONTHS) setProblem('tooYoung');
    else if (months > MAX_CHILD_AGE_MONTHS) setProblem('tooOld');
    else onStart(months);
  }

  function getFieldError(): string | undefined {
    if (problem === 'invalid') return t('age.invalid');
    const years = parseMonths(text) ?? 0;
    const months = years * MONTHS_PER_YEAR;
    const mayBeYears = problem === 'tooYoung' && years > 0 && months <= MAX_CHILD_AGE_MONTHS;
    return mayBeYears ? t('age.mayBeYears', { months }) : undefined;
  }

  return (
    <Card style={{ gap: SPACING.md }}>
      <TextField
        label={t('age.label')}
        hint={t('age.hint')}
        errorText={getFieldError()}
        value={text}
        onChangeText={value => {
          setText(value);
          setProblem(undefined);
        }}
        onSubmitEditing={submitAge}
        keyboardType="number-pad"
        returnKeyType="done"
        maxLength={3}
      />
      {problem && problem !== 'invalid' ? (
        <Notice tone="pending" text={t(`age.${problem}`)}>
          <Button label={t('resources:findHelp')} onPress={() => navigate('Resources')} />
          <Button
            label={t('actions.programmes')}
            variant="outlined"
            onPress={() => navigate('Programmes')}
          />
        </Notice>
      ) : (
        <Button label={t('intro.start')} onPress={submitAge} />
      )}
    </Card>
  );
}
