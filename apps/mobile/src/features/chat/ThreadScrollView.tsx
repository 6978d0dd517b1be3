import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SPACING } from '../../ui/tokens';

interface ThreadScrollViewProps {
  earlierContent: ReactNode;
  /** Identifies the latest exchange. When it changes, the view follows the content again. */
  exchangeKey: string | undefined;
  latestExchange: ReactNode;
}

/** Follows a growing reply until its question reaches the top, so that it is read from its start. */
export function ThreadScrollView({
  earlierContent,
  exchangeKey,
  latestExchange,
}: ThreadScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const exchangeOffset = useRef(0);
  const draggedExchange = useRef<{ key: string | undefined }>(null);

  function revealLatestExchange(): void {
    const hasUserScrolled =
      draggedExchange.current !== null && draggedExchange.current.key === exchangeKey;
    if (exchangeKey && !hasUserScrolled)
      scrollView.current?.scrollTo({ y: exchangeOffset.current - SPACING.xs, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onContentSizeChange={revealLatestExchange}
      onScrollBeginDrag={() => (draggedExchange.current = { key: exchangeKey })}
      contentContainerStyle={{ gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs }}
    >
      {earlierContent}
      <View
        key={exchangeKey}
        onLayout={event => {
          exchangeOffset.current = event.nativeEvent.layout.y;
          revealLatestExchange();
        }}
        style={{ gap: SPACING.md }}
      >
        {latestExchange}
      </View>
    </ScrollView>
  );
}
