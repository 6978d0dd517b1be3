import { desc, sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { flashcards } from '../rbt-study/tables';

const MATCH_COUNT = 3;

/** Returns the cards whose whole front occurs in `text`, as stems, the most specific first. */
export function findMatchingFlashcards(
  db: Database,
  text: string
): Promise<{ front: string; back: string }[]> {
  const frontStems = sql`tsvector_to_array(to_tsvector('english', ${flashcards.front}))`;
  return db
    .select({ front: flashcards.front, back: flashcards.back })
    .from(flashcards)
    .where(
      sql`cardinality(${frontStems}) > 0 and ${frontStems} <@ (select tsvector_to_array(to_tsvector('english', ${text})))`
    )
    .orderBy(desc(sql`cardinality(${frontStems})`), flashcards.front)
    .limit(MATCH_COUNT);
}
