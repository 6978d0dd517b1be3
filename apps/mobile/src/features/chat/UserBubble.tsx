import type { CrisisDetection } from '@steadykin/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../sync/store-types';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Column } from '../../ui/layout';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { CrisisAlertCard } from '../crisis-support/CrisisAlertCard';

interface UserBubbleProps {
  message: { id: string; text: string; crisis: CrisisDetection | null };
}

export const UserBubble = memo(function UserBubble({ message }: UserBubbleProps): ReactElement {
  const styles = useStyles();
  const crisis =
    useAppSelector(state => state.liveChat.crisisByMessageId[message.id]) ?? message.crisis;
  return (
    <Column>
      <View style={styles.bubble}>
        <AppText color="onPrimary" direction={getTextDirection(message.text)} selectable>
          {message.text}
        </AppText>
      </View>
      {crisis && <CrisisAlertCard detection={crisis} />}
    </Column>
  );
});

const useStyles = createStyles(colors => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
}));
