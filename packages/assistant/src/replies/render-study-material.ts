import { getPhrases } from './phrases';
import { escapeMarkdown } from './render-guide';

export interface FlashcardText {
  front: string;
  back: string;
}

export interface AnsweredQuestion {
  options: string[];
  correctIndex: number;
  optionExplanations: string[];
}

const OPTION_LETTERS = 'ABCD';

/** Returns Markdown. */
export function renderFlashcards(flashcards: FlashcardText[], language: string): string {
  const lines = flashcards.map(
    card => `- **${escapeMarkdown(card.front)}** ${escapeMarkdown(card.back)}`
  );
  return `${getPhrases(language).flashcardsIntro}\n\n${lines.join('\n')}`;
}

/** Returns Markdown. */
export function renderExamExplanation(question: AnsweredQuestion, language: string): string {
  const { options, correctIndex, optionExplanations } = question;
  const phrases = getPhrases(language);
  const lines = options.map(
    (option, index) =>
      `- **${OPTION_LETTERS[index]}. ${escapeMarkdown(option)}** ${escapeMarkdown(optionExplanations[index] ?? '')}`
  );
  return [
    phrases.examAnswer,
    lines[correctIndex],
    phrases.examDistractors,
    lines.filter((_, index) => index !== correctIndex).join('\n'),
  ].join('\n\n');
}
