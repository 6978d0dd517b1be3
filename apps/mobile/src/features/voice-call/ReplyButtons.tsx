import type { Choice } from '@steadykin/domain/voice-call';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { playSelectionHaptic } from '../../platform/haptics';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';

const PRIMARY_CHOICES: Choice[] = ['safe', 'ready', 'finish'];
const MIN_BUTTON_WIDTH = 132;
/** The next question's buttons appear under the finger, so a double tap must not answer it. */
const DOUBLE_TAP_INTERVAL_MS = 400;

interface ReplyButtonsProps {
  choices: readonly Choice[];
  onSelect(choice: Choice): void;
}

export function ReplyButtons({ choices, onSelect }: ReplyButtonsProps): ReactElement {
  const { t } = useTranslation('voice-call');
  const { fontScale } = useWindowDimensions();
  const lastPressMs = useRef(0);

  function selectChoice(choice: Choice): void {
    if (Date.now() - lastPressMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressMs.current = Date.now();
    playSelectionHaptic();
    onSelect(choice);
  }

  return (
    <Row wraps align="stretch">
      {choices.map(choice => (
        <Button
          key={choice}
          label={t(`choices.${choice}`)}
          variant={PRIMARY_CHOICES.includes(choice) ? 'filled' : 'outlined'}
          onPress={() => selectChoice(choice)}
          style={[styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minHeight: 56 } });
