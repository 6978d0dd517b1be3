import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';
import { useLanguage } from '../i18n/language';
import { Button, IconButton } from './Button';
import { parseClockTime, type ClockTime } from './clock-time';
import { Row } from './layout';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { SPACING } from './tokens';

// The picker's own values.
const DIGIT_FONT_SIZE = 57;
const MAX_DIGIT_FONT_SCALE = 1.2;

interface TimeSheetProps {
  title: string;
  initialTime: ClockTime;
  onConfirm(time: ClockTime): void;
  onClose(): void;
}

/** The picker's own controls have no accessible names, so a screen reader types the time instead. */
function Clock({
  time,
  onChange,
}: {
  time: ClockTime;
  onChange(time: ClockTime): void;
}): ReactElement {
  const locale = useLanguage();
  const { fontScale } = useWindowDimensions();
  const [focusedUnit, setFocusedUnit] = useState<keyof ClockTime>('hours');
  return (
    <View aria-hidden style={{ direction: 'ltr', alignItems: 'center', marginBottom: SPACING.md }}>
      <TimePicker
        {...time}
        locale={locale}
        inputType="picker"
        focused={focusedUnit}
        // The picker has no translation of AM and PM.
        use24HourClock={locale !== 'en'}
        // The digits already fill their fixed boxes, so the font scale is cancelled.
        inputFontSize={DIGIT_FONT_SIZE / Math.min(fontScale, MAX_DIGIT_FONT_SCALE)}
        onFocusInput={setFocusedUnit}
        onChange={({ hours, minutes, focused }) => {
          onChange({ hours, minutes });
          if (focused) setFocusedUnit(focused);
        }}
      />
    </View>
  );
}

/** The library's own dialog is wider than a 320-point screen, and mirrors its clock in Arabic. */
export function TimeSheet({
  title,
  initialTime,
  onConfirm,
  onClose,
}: TimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [time, setTime] = useState(initialTime);
  const [isTyping, setIsTyping] = useState(false);
  const [text, setText] = useState('');
  const [isTextInvalid, setIsTextInvalid] = useState(false);

  function confirmTime(): void {
    const chosenTime = isTyping && text.trim() ? parseClockTime(text) : time;
    if (chosenTime) onConfirm(chosenTime);
    else setIsTextInvalid(true);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {isTyping ? (
        <TextField
          label={t('time.useKeyboard')}
          hint={t('time.formatHint')}
          errorText={isTextInvalid ? t('time.formatHint') : undefined}
          autoFocus
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          value={text}
          onChangeText={setText}
          onSubmitEditing={confirmTime}
        />
      ) : (
        <Clock time={time} onChange={setTime} />
      )}
      <Row>
        <IconButton
          icon={isTyping ? 'clock-outline' : 'keyboard-outline'}
          variant="outlined"
          label={t(isTyping ? 'time.useClock' : 'time.useKeyboard')}
          onPress={() => setIsTyping(!isTyping)}
        />
        <Button label={t('done')} onPress={confirmTime} style={{ flex: 1 }} />
      </Row>
    </Sheet>
  );
}
