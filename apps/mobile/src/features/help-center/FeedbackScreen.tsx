import { MAX_FEEDBACK_LENGTH, suggestionSchema } from '@steadykin/domain/help-center';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { playSelectionHaptic } from '../../platform/haptics';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { FormTextField, useSchemaForm } from '../../ui/form';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { FieldError } from '../../ui/TextField';
import { Touchable } from '../../ui/Touchable';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { useFormDraft } from '../../ui/use-form-draft';
import { useFeedbackSubmission } from './use-feedback-submission';

const RATINGS = [1, 2, 3, 4, 5] as const;

function RatingField({
  value,
  onChange,
}: {
  value: number;
  onChange(rating: number): void;
}): ReactElement {
  const { t } = useTranslation('help-center');
  const selectedRating = RATINGS.find(rating => rating === value);
  return (
    <Card style={{ alignItems: 'center' }}>
      <AppText variant="heading" isCentered>
        {t('feedback.question')}
      </AppText>
      <Row gap="xs" role="radiogroup">
        {RATINGS.map(rating => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === value}
            label={t('feedback.rating', { rating })}
            onPress={() => {
              playSelectionHaptic();
              onChange(rating);
            }}
            style={{ alignItems: 'center' }}
          >
            <Icon
              name={rating <= value ? 'star' : 'star-outline'}
              size={40}
              color={rating <= value ? 'primary' : 'outline'}
            />
          </Touchable>
        ))}
      </Row>
      <AppText color="muted">
        {selectedRating ? t(`feedback.ratings.${selectedRating}`) : t('feedback.tapStar')}
      </AppText>
    </Card>
  );
}

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation(['help-center', 'common']);
  const { goBack } = useNavigator();
  const { submitFeedback, error, isSending, isSent } = useFeedbackSubmission();
  const form = useSchemaForm(suggestionSchema, {
    rating: 0,
    text: '',
  });
  const { control, handleSubmit, formState } = form;
  const rating = useController({ control, name: 'rating' });
  useFormDraft('feedback', form, { isSubmitted: isSent });
  useDiscardGuard(Boolean(formState.dirtyFields.text) && !isSent);

  if (isSent) {
    return (
      <Screen title={t('feedback.title')}>
        <EmptyState
          icon="heart-outline"
          title={t('feedback.sentTitle')}
          text={t('feedback.sentText')}
          action={{ label: t('common:done'), onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('feedback.title')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('feedback.send')}
            isBusy={isSending}
            onPress={handleSubmit(suggestion =>
              submitFeedback({ ...suggestion, kind: 'suggestion' })
            )}
          />
        </>
      }
    >
      <RatingField value={rating.field.value} onChange={rating.field.onChange} />
      {rating.fieldState.error && <FieldError text={t('feedback.ratingRequired')} />}
      <FormTextField
        control={control}
        name="text"
        label={t('feedback.text')}
        hint={t('lengthHint', { limit: MAX_FEEDBACK_LENGTH })}
        multiline
      />
    </Screen>
  );
}
