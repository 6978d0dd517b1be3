// Usage: npm run eval:safety -- FILE
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { z } from 'zod';

import { detectCrisis } from '../src/crisis';
import { formatScore, scoreOutcomes } from '../src/crisis/scoring';

const rowSchema = z.object({
  text: z.string(),
  label: z.enum(['crisis', 'non_crisis']),
  lang: z.string().default('unknown'),
});
type Row = z.infer<typeof rowSchema>;

function parseRow(line: string, lineNumber: number): Row {
  try {
    return rowSchema.parse(JSON.parse(line));
  } catch {
    // The cause is omitted because a JSON syntax error quotes the message text.
    throw new Error(
      `line ${lineNumber} must be JSON of {text, label: "crisis" | "non_crisis", lang}`
    );
  }
}

function readRows(path: string): Row[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .flatMap((line, index) => (line.trim() ? [parseRow(line.trim(), index + 1)] : []));
}

function printScores(rows: readonly Row[]): void {
  const outcomes = rows.map(({ text, label, lang }) => ({
    lang,
    isCrisis: label === 'crisis',
    detection: detectCrisis(text),
  }));
  for (const lang of new Set(rows.map(row => row.lang))) {
    const score = scoreOutcomes(outcomes.filter(outcome => outcome.lang === lang));
    console.log(`${lang.padEnd(4)} ${formatScore(score)}`);
  }
  const totalScore = scoreOutcomes(outcomes);
  console.log(`all  ${formatScore(totalScore)}`);
  console.log(JSON.stringify(totalScore));
}

try {
  const path = process.argv[2];
  if (!path) throw new Error('FILE is required: npm run eval:safety -- FILE');
  // npm runs scripts in the repository root and reports the caller's directory as INIT_CWD.
  printScores(readRows(resolve(process.env.INIT_CWD ?? '.', path)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
