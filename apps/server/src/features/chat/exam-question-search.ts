import type { AnsweredQuestion } from '@steadykin/assistant/replies';
import { sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { examAttempts, questionSnapshots } from '../rbt-study/tables';

const FIRST_OPTION_LINE = /^A\. /m;

/** Returns the question that `text` quotes, if one of the user's attempts already shows its answer. */
export async function findQuotedQuestion(
  db: Database,
  userId: string,
  text: string
): Promise<AnsweredQuestion | undefined> {
  if (!FIRST_OPTION_LINE.test(text)) return undefined;
  const { rows } = await db.execute<{ question: AnsweredQuestion }>(sql`
    select ${questionSnapshots.question}
    from ${examAttempts}
    cross join unnest(${examAttempts.snapshotHashes}) with ordinality as item(hash, ordinal)
    join ${questionSnapshots} on ${questionSnapshots.hash} = item.hash
    where ${examAttempts.userId} = ${userId}
      and (${examAttempts.state} <> 'in_progress'
        or (${examAttempts.mode} = 'practice'
          and ${examAttempts.answers} ->> (item.ordinal::int - 1) is not null))
      and strpos(${text}, ${questionSnapshots.question} ->> 'stem') > 0
      and strpos(${text}, 'A. ' || (${questionSnapshots.question} -> 'options' ->> 0)) > 0
    limit 1`);
  return rows[0]?.question;
}
