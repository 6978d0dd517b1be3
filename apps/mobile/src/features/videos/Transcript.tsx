import type { CaptionCue } from '@steadykin/domain/videos';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClock } from '../../i18n/format';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/layout';
import { createStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const CUES_PER_PAGE = 40;

interface TranscriptProps {
  cues: CaptionCue[];
  activeCue: CaptionCue | undefined;
  onSeek(positionSec: number): void;
}

/** Memoized, because the player renders several times a second. */
export const Transcript = memo(function Transcript({
  cues,
  activeCue,
  onSeek,
}: TranscriptProps): ReactElement {
  const { t } = useTranslation('videos');
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(CUES_PER_PAGE);
  return (
    <Section title={t('transcript')}>
      <Card isFlush>
        {cues.slice(0, visibleCount).map((cue, index) => (
          <Touchable
            key={index}
            label={`${cue.text}, ${formatClock(cue.startSec)}`}
            aria-selected={cue === activeCue}
            onPress={() => onSeek(cue.startSec)}
            style={[styles.row, cue === activeCue && styles.activeRow]}
          >
            <AppText variant="label" color="primary" style={styles.time}>
              {formatClock(cue.startSec)}
            </AppText>
            <AppText direction={getTextDirection(cue.text)} style={styles.text}>
              {cue.text}
            </AppText>
          </Touchable>
        ))}
      </Card>
      {cues.length > visibleCount && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + CUES_PER_PAGE)}
        />
      )}
    </Section>
  );
});

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  activeRow: { backgroundColor: colors.primaryContainer },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
}));
