import { JOURNAL_KINDS, type JournalKind } from '@steadykin/domain/journal';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { playSelectionHaptic } from '../../platform/haptics';
import { useAppDispatch } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconTile, type IconName } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import type { Tone } from '../../ui/palette';
import { useToast } from '../../ui/toast';
import { SPACING } from '../../ui/tokens';
import { createJournalEntry, KIND_STYLES } from './journal-entry';
import { saveJournalEntry } from './thunks';
import { UNASSIGNED_CHILD_ID } from './unassigned-entries-slice';

const DOUBLE_TAP_INTERVAL_MS = 800;
const LARGE_FONT_SCALE = 1.3;

interface TileProps {
  text: string;
  label: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

function Tile({ text, label, icon, tone, onPress }: TileProps): ReactElement {
  const flexBasis = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? '45%' : '30%';
  return (
    <Card label={label} onPress={onPress} style={[styles.tile, { flexBasis }]}>
      <IconTile name={icon} tone={tone} />
      <AppText variant="label" isCentered>
        {text}
      </AppText>
    </Card>
  );
}

/** One tap saves an entry at the current time. */
export function QuickLog({ childId }: { childId: string | undefined }): ReactElement {
  const { t } = useTranslation('journal');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { navigate } = useNavigator();
  const lastTap = useRef<{ kind: JournalKind; timeMs: number }>(undefined);

  function logEntry(kind: JournalKind): void {
    const timeMs = Date.now();
    const previousTap = lastTap.current;
    if (
      previousTap?.kind === kind &&
      Math.abs(timeMs - previousTap.timeMs) < DOUBLE_TAP_INTERVAL_MS
    )
      return;
    lastTap.current = { kind, timeMs };

    const entry = createJournalEntry(childId ?? UNASSIGNED_CHILD_ID, kind);
    dispatch(saveJournalEntry(entry));
    playSelectionHaptic();
    showToast(t('saved'), {
      label: t('addDetails'),
      onPress: () => navigate('JournalEntryEditor', { id: entry.id, childId: entry.childId }),
    });
  }

  return (
    <Row wraps align="stretch">
      {JOURNAL_KINDS.map(kind => (
        <Tile
          key={kind}
          {...KIND_STYLES[kind]}
          text={t(`kinds.${kind}`)}
          label={t('logKind', { kind: t(`kinds.${kind}`) })}
          onPress={() => logEntry(kind)}
        />
      ))}
      <Tile
        icon="history"
        tone="neutral"
        text={t('earlier')}
        label={t('logEarlier')}
        onPress={() => navigate('JournalEntryEditor', { childId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    padding: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
