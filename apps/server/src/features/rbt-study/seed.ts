import { listContentFiles, readContentFile } from '@steadykin/content';
import {
  flashcardInputSchema,
  getTaskDomain,
  MOCK_COUNT_BY_DOMAIN,
  EXAM_DOMAINS,
  questionInputSchema,
} from '@steadykin/domain/rbt-study';
import { z } from 'zod';
import type { Database } from '../../platform/database/connection';
import { claimUnseededItems } from '../../platform/database/seeding';
import { flashcards, questions } from './tables';

const FREE_MOCK_COUNT = 2;
const FREE_PRACTICE_QUESTION_COUNT = 120;

const seedQuestionSchema = questionInputSchema
  .omit({ premium: true })
  .extend({ key: z.string(), isScenario: z.boolean() });
const seedFlashcardSchema = flashcardInputSchema.extend({ key: z.string() });
type SeedQuestion = z.infer<typeof seedQuestionSchema>;

/** Takes the first question of each task, then the second, so that the selection covers every task. */
function selectAcrossTasks(items: SeedQuestion[], count: number): SeedQuestion[] {
  return items
    .map(item => ({
      item,
      rank: items.filter(other => other.taskCode === item.taskCode).indexOf(item),
    }))
    .sort((left, right) => left.rank - right.rank)
    .slice(0, count)
    .map(({ item }) => item);
}

export function readSeedQuestions(): (SeedQuestion & { premium: boolean })[] {
  const items = listContentFiles('questions').flatMap(path =>
    readContentFile(path, z.array(seedQuestionSchema))
  );
  const freeItems = new Set([
    ...selectAcrossTasks(
      items.filter(item => item.pool === 'practice'),
      FREE_PRACTICE_QUESTION_COUNT
    ),
    ...EXAM_DOMAINS.flatMap(domain =>
      selectAcrossTasks(
        items.filter(item => item.pool === 'mock' && getTaskDomain(item.taskCode) === domain),
        FREE_MOCK_COUNT * MOCK_COUNT_BY_DOMAIN[domain]
      )
    ),
  ]);
  return items.map(item => ({ ...item, premium: !freeItems.has(item) }));
}

export function readSeedFlashcards(): z.infer<typeof seedFlashcardSchema>[] {
  return listContentFiles('flashcards').flatMap(path =>
    readContentFile(path, z.array(seedFlashcardSchema))
  );
}

export async function seedStudyContent(transaction: Database): Promise<void> {
  const newQuestions = await claimUnseededItems(transaction, 'question', readSeedQuestions());
  if (newQuestions.length > 0) await transaction.insert(questions).values(newQuestions);
  const newCards = await claimUnseededItems(transaction, 'flashcard', readSeedFlashcards());
  if (newCards.length > 0) await transaction.insert(flashcards).values(newCards);
}
