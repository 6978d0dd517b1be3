import { listChoices } from '@steadykin/assistant/call';
import type { Choice, DialogueState } from '@steadykin/domain/voice-call';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { playSelectionHaptic } from '../../platform/haptics';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';

const PRIMARY_CHOICES: Choice[] = ['safe', 'ready', 'finish'];
/** Two buttons fit in a row, or the three one-word answers that follow a step. */
const MIN_BUTTON_WIDTH = 132;
const MIN_STEP_BUTTON_WIDTH = 84;
/** The next question's buttons appear under the finger, so a double tap must not answer it. */
const DOUBLE_TAP_INTERVAL_MS = 400;

interface ReplyButtonsProps {
  state: DialogueState;
  onSelect(choice: Choice): void;
}

export function ReplyButtons({ state, onSelect }: ReplyButtonsProps): ReactElement {
  const { t } = useTranslation('voice-call');
  const { fontScale } = useWindowDimensions();
  const lastPressMs = useRef(0);
  const minWidth = state.phase === 'step' ? MIN_STEP_BUTTON_WIDTH : MIN_BUTTON_WIDTH;
  // In an emergency, the call button must be the only prominent one.
  const primaryChoices = state.phase === 'emergency' ? [] : PRIMARY_CHOICES;

  function selectChoice(choice: Choice): void {
    if (Date.now() - lastPressMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressMs.current = Date.now();
    playSelectionHaptic();
    onSelect(choice);
  }

  return (
    <Row wraps align="stretch">
      {listChoices(state).map(choice => (
        <Button
          key={choice}
          label={t(`choices.${choice}`)}
          variant={primaryChoices.includes(choice) ? 'filled' : 'outlined'}
          onPress={() => selectChoice(choice)}
          style={[styles.button, { flexBasis: minWidth * fontScale }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: 56, paddingHorizontal: SPACING.sm },
});
