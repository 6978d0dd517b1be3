import { MAX_TURN_TEXT_LENGTH } from '@steadykin/domain/voice-call';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Icon, type IconName } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import type { ColorName } from '../../ui/palette';
import { TextField } from '../../ui/TextField';
import { createStyles, useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { CallController } from './call-controller';
import { quietModeChanged } from './call-settings-slice';

const CONTROL_SIZE = 52;
// Five labels share one row, which never scrolls.
const MAX_LABEL_FONT_SCALE = 1.2;

type ControlColors = { container: ColorName; content: ColorName };
const OFF_COLORS: ControlColors = { container: 'surfaceVariant', content: 'text' };
const ON_COLORS: ControlColors = { container: 'text', content: 'background' };
const END_COLORS: ControlColors = { container: 'urgent', content: 'onUrgent' };

interface ControlProps {
  label: string;
  icon: IconName;
  /** Makes the control a switch. */
  isOn?: boolean;
  colors?: ControlColors;
  onPress(): void;
}

function Control({
  label,
  icon,
  isOn,
  colors = isOn ? ON_COLORS : OFF_COLORS,
  onPress,
}: ControlProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[colors.container];
  return (
    <Touchable
      label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={styles.control}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon name={icon} color={colors.content} />
      </View>
      <AppText variant="small" isCentered maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface CallControlsProps {
  call: CallController;
  isMuted: boolean;
  isBreathing: boolean;
  onToggleBreathing(): void;
}

export function CallControls({
  call,
  isMuted,
  isBreathing,
  onToggleBreathing,
}: CallControlsProps): ReactElement {
  const { t } = useTranslation(['voice-call', 'common']);
  const dispatch = useAppDispatch();
  const isQuiet = useAppSelector(state => state.callSettings.isQuiet);
  const [isTyping, setIsTyping] = useState(false);
  const [draft, setDraft] = useState('');

  function sendDraft(): void {
    if (!draft.trim()) return;
    call.submitInput({ source: 'typing', text: draft.trim() });
    setDraft('');
    setIsTyping(false);
  }

  if (isTyping) {
    return (
      <Row gap="xs">
        <IconButton icon="close" label={t('common:close')} onPress={() => setIsTyping(false)} />
        <Column grows>
          <TextField
            label={t('typeReply')}
            placeholder={t('typeReply')}
            isLabelHidden
            autoFocus
            returnKeyType="send"
            maxLength={MAX_TURN_TEXT_LENGTH}
            value={draft}
            onChangeText={setDraft}
            onSubmitEditing={sendDraft}
          />
        </Column>
        <IconButton
          icon="send"
          variant="filled"
          label={t('send')}
          isDisabled={!draft.trim()}
          onPress={sendDraft}
        />
      </Row>
    );
  }
  return (
    <Row gap="none" align="flex-start">
      <Control
        label={t('controls.mute')}
        icon={isMuted ? 'microphone-off' : 'microphone'}
        isOn={isMuted}
        onPress={() => call.setMuted(!isMuted)}
      />
      <Control
        label={t('controls.quiet')}
        icon={isQuiet ? 'volume-off' : 'volume-high'}
        isOn={isQuiet}
        onPress={() => dispatch(quietModeChanged(!isQuiet))}
      />
      <Control
        label={t('controls.breathe')}
        icon="weather-windy"
        isOn={isBreathing}
        onPress={onToggleBreathing}
      />
      <Control
        label={t('controls.type')}
        icon="keyboard-outline"
        onPress={() => setIsTyping(true)}
      />
      <Control
        label={t('controls.end')}
        icon="phone-hangup"
        colors={END_COLORS}
        onPress={() => call.endCall()}
      />
    </Row>
  );
}

const useStyles = createStyles(() => ({
  control: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
  circle: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
