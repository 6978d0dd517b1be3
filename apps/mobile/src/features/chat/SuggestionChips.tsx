import type { ReactElement } from 'react';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Row } from '../../ui/layout';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface SuggestionChipsProps {
  questions: string[];
  isDisabled: boolean;
  isCentered?: boolean;
  onSelect(question: string): void;
}

export function SuggestionChips({
  questions,
  isDisabled,
  isCentered,
  onSelect,
}: SuggestionChipsProps): ReactElement {
  const styles = useStyles();
  return (
    <Row wraps style={isCentered && styles.centeredRow}>
      {questions.map(question => (
        <Touchable
          key={question}
          testID="suggestion"
          label={question}
          disabled={isDisabled}
          onPress={() => onSelect(question)}
          style={styles.chip}
        >
          <AppText variant="label" color="primary" direction={getTextDirection(question)}>
            {question}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  centeredRow: { justifyContent: 'center' },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
