import type { Flashcard, FlashcardState } from '@steadykin/domain/rbt-study';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Tag } from '../../ui/Chip';
import { Column, Divider, Row } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { TaskCaption } from './parts';

const SWIPE_DISTANCE = 90;
const SWIPE_ACTIVATION_DISTANCE = 16;
const FLIP_DURATION_MS = 300;
const MIN_CARD_HEIGHT = 260;

interface FlashcardViewProps {
  card: Flashcard;
  state: FlashcardState | undefined;
  isFlipped: boolean;
  onFlip(): void;
  onGrade(known: boolean): void;
}

export function FlashcardView({
  card,
  state,
  isFlipped,
  onFlip,
  onGrade,
}: FlashcardViewProps): ReactElement {
  const { t } = useTranslation('rbt-study');
  const { isRtl } = useTheme();
  const offsetX = useSharedValue(0);
  const rotationDeg = useSharedValue(0);
  const status = state ? (state.known ? 'known' : 'learning') : 'new';
  const statusText = t(`cards.status.${status}`);

  useEffect(() => {
    if (!isFlipped) return;
    rotationDeg.set(-90);
    rotationDeg.set(withTiming(0, { duration: FLIP_DURATION_MS }));
  }, [isFlipped, rotationDeg]);

  // A swipe toward the end edge, where the "I know it" button is, means known.
  const swipe = Gesture.Pan()
    .withTestId('flashcard-swipe')
    .enabled(isFlipped)
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      offsetX.set(withTiming(0));
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE)
        onGrade(translationX > 0 !== isRtl);
    });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { perspective: 1000 },
      { translateX: offsetX.get() },
      { rotateZ: `${offsetX.get() / 30}deg` },
      { rotateY: `${rotationDeg.get()}deg` },
    ],
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[{ flexGrow: 1 }, animatedStyle]}>
        <Card
          label={[card.front, isFlipped && card.back, statusText].filter(Boolean).join(' ')}
          onPress={onFlip}
          style={{ flexGrow: 1, minHeight: MIN_CARD_HEIGHT }}
        >
          <Row isSpaced wraps>
            <TaskCaption taskCode={card.taskCode} />
            <Tag
              label={statusText}
              tone={status === 'known' ? 'correct' : status === 'learning' ? 'pending' : 'primary'}
            />
          </Row>
          <Column
            gap="lg"
            style={{ flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.lg }}
          >
            <AppText variant={isFlipped ? 'bodyStrong' : 'title'} direction="ltr" isCentered>
              {card.front}
            </AppText>
            {isFlipped && (
              <>
                <Divider />
                <AppText variant="bodyLarge" direction="ltr" isCentered aria-live="polite">
                  {card.back}
                </AppText>
              </>
            )}
          </Column>
          <AppText variant="caption" color="muted" isCentered>
            {t(isFlipped ? 'cards.swipeHint' : 'cards.flipHint')}
          </AppText>
        </Card>
      </Animated.View>
    </GestureDetector>
  );
}
