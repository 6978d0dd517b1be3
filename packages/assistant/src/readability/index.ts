function countSyllables(word: string): number {
  const voicedPart = word.toLowerCase().replace(/(?<=[^laeiouy])e$|(?<=[^tdaeiouy])ed$/, '');
  return Math.max(1, voicedPart.match(/[aeiouy]+/g)?.length ?? 0);
}

/** The Flesch-Kincaid grade of English text, with syllables estimated from vowel groups. */
export function computeReadingGrade(text: string): number {
  const words = text.match(/[A-Za-z']+/g) ?? [];
  const sentenceCount = text
    .split(/[.!?]+["']?(?:\s|$)|\n/)
    .filter(sentence => /[A-Za-z]/.test(sentence)).length;
  const syllableCount = words.reduce((sum, word) => sum + countSyllables(word), 0);
  return (0.39 * words.length) / sentenceCount + (11.8 * syllableCount) / words.length - 15.59;
}
