import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const HOLD_DURATION_MS = 1500;

/** A tap does nothing, so that a child does not leave by accident. A screen reader needs no hold. */
export function HoldToLeaveButton({ onLeave }: { onLeave(): void }): ReactElement {
  const { t } = useTranslation('visual-schedules');
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  return (
    <Touchable
      label={t('player.holdToLeave')}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={onLeave}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onLeave}
      // iOS reports VoiceOver's double tap here, and not as the `activate` action.
      onAccessibilityTap={onLeave}
      style={styles.button}
    >
      <Icon name={isHeld ? 'lock-open-variant-outline' : 'lock-outline'} size={20} color="muted" />
      <AppText variant="label" color="muted" maxFontSizeMultiplier={1.4}>
        {t(isHeld ? 'player.keepHolding' : 'player.holdToLeave')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
