import {
  STEP_PHOTO_EDGE_PX,
  type visualScheduleInputSchema,
  type VisualScheduleInput,
} from '@steadykin/domain/visual-schedules';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { createId } from '../../platform/ids';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { FormTextField } from '../../ui/form';
import { Column, Row } from '../../ui/layout';
import { OptionSheet } from '../../ui/OptionSheet';
import { PhotoField } from '../../ui/PhotoField';
import { Sheet } from '../../ui/Sheet';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { PictureGrid } from './PictureGrid';
import { StepPicture } from './StepPicture';
import { resolveSymbolId, SYMBOL_IDS, type SymbolId } from './symbols';

const TIMER_OPTIONS_MIN = [1, 2, 3, 5, 10, 15, 20, 30, 45, 60];

type ScheduleForm = UseFormReturn<
  z.input<typeof visualScheduleInputSchema>,
  unknown,
  VisualScheduleInput
>;

interface StepEditorProps {
  form: ScheduleForm;
  index: number;
  name: string;
  /** The buttons that move and remove the step. */
  children: ReactNode;
}

export function StepEditor({ form, index, name, children }: StepEditorProps): ReactElement | null {
  const { t } = useTranslation('visual-schedules');
  const { control, setValue, formState } = form;
  const step = useWatch({ control, name: `steps.${index}` });
  const photos = useWatch({ control, name: 'photos' });
  const [openSheet, setOpenSheet] = useState<'picture' | 'timer'>();
  if (!step) return null;
  const changeOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };
  const getTimerText = (minutes: number | null | undefined): string =>
    minutes ? t('timerLength', { minutes }) : t('editor.noTimer');
  const hasOwnLabel =
    step.label !== '' && step.label !== t(`symbols.${resolveSymbolId(step.symbol)}`);

  function selectSymbol(symbol: SymbolId): void {
    if (!hasOwnLabel) setValue(`steps.${index}.label`, t(`symbols.${symbol}`), changeOptions);
    setValue(`steps.${index}.symbol`, symbol, changeOptions);
    setValue(`steps.${index}.photoId`, null, changeOptions);
    setOpenSheet(undefined);
  }

  function selectPhoto(dataUri: string | null): void {
    if (!dataUri) return;
    const photoId = createId();
    setValue('photos', { ...form.getValues('photos'), [photoId]: dataUri });
    setValue(`steps.${index}.photoId`, photoId, changeOptions);
    setOpenSheet(undefined);
  }

  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-start">
        <Touchable
          label={t('editor.changePicture', { step: name })}
          onPress={() => setOpenSheet('picture')}
          style={styles.picture}
        >
          <StepPicture step={step} photos={photos} size={64} />
          <AppText variant="small" color="primary">
            {t('editor.change')}
          </AppText>
        </Touchable>
        <Column grows>
          <FormTextField
            control={control}
            name={`steps.${index}.label`}
            label={name}
            placeholder={t('editor.labelPlaceholder')}
          />
        </Column>
      </Row>
      <Row isSpaced wraps gap="none">
        <Chip
          icon="timer-outline"
          hasMenu
          label={getTimerText(step.durationMin)}
          onPress={() => setOpenSheet('timer')}
        />
        <Row gap="none">{children}</Row>
      </Row>
      {openSheet === 'picture' && (
        <Sheet title={t('editor.choosePicture')} onClose={() => setOpenSheet(undefined)}>
          <PhotoField value={null} maxEdgePx={STEP_PHOTO_EDGE_PX} onChange={selectPhoto} />
          <PictureGrid
            items={SYMBOL_IDS.map(id => ({ id, symbol: id, label: t(`symbols.${id}`) }))}
            onSelect={selectSymbol}
          />
        </Sheet>
      )}
      {openSheet === 'timer' && (
        <OptionSheet
          title={t('editor.timer')}
          options={[null, ...TIMER_OPTIONS_MIN].map(value => ({
            value,
            label: getTimerText(value),
          }))}
          value={step.durationMin ?? null}
          onChange={minutes => setValue(`steps.${index}.durationMin`, minutes, changeOptions)}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, paddingBottom: SPACING.xs, gap: 0 },
  picture: { alignItems: 'center' },
});
