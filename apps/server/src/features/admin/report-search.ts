import type { ReportTargetType } from '@steadykin/domain/moderation';
import { sql, type SQL } from 'drizzle-orm';
import { users } from '../account/tables';
import { messages } from '../chat/tables';
import { comments, posts } from '../community/tables';
import { reports } from '../moderation/tables';
import { questions } from '../rbt-study/tables';
import { matchSearch } from './match-search';

function selectContributionText(table: typeof posts | typeof comments): SQL {
  return sql`select concat_ws(' ', ${table.body}, ${users.displayName})
    from ${table} left join ${users} on ${users.id} = ${table.authorId}
    where ${table.id} = ${reports.targetId}`;
}

const TARGET_TEXT_QUERIES: Record<ReportTargetType, SQL> = {
  post: selectContributionText(posts),
  comment: selectContributionText(comments),
  message: sql`select ${messages.text} from ${messages} where ${messages.id} = ${reports.targetId}`,
  question: sql`select ${questions.stem} from ${questions} where ${questions.id} = ${reports.targetId}`,
};

const TARGET_TEXT = sql`case ${reports.targetType} ${sql.join(
  Object.entries(TARGET_TEXT_QUERIES).map(([type, query]) => sql`when ${type} then (${query})`),
  sql` `
)} end`;

const OPEN_NOTES = sql`select string_agg(note, ' ') from ${reports} as siblings
  where siblings.state = 'open' and siblings.target_id = ${reports.targetId}
    and siblings.target_type = ${reports.targetType}`;

/** Matches a target by its text, a community author's name, or a note of one of its open reports. */
export function matchReportSearch(query: string | undefined): SQL | undefined {
  return matchSearch(sql`concat_ws(' ', ${TARGET_TEXT}, (${OPEN_NOTES}))`, query);
}
