import { and, eq } from 'drizzle-orm';
import { conversations, messages } from './features/chat/tables';
import { commentReportTarget, postReportTarget } from './features/community/report-targets';
import type { ReportTargets } from './features/moderation/targets';
import { questions } from './features/rbt-study/tables';

/** Connects moderation to the records of the features that it cannot import. */
export const REPORT_TARGETS: ReportTargets = {
  post: postReportTarget,
  comment: commentReportTarget,
  message: {
    async findTarget(db, id) {
      const [reply] = await db
        .select({ text: messages.text, ownerId: conversations.userId })
        .from(messages)
        .innerJoin(conversations, eq(conversations.id, messages.conversationId))
        .where(and(eq(messages.id, id), eq(messages.sender, 'assistant')));
      return reply;
    },
  },
  question: {
    async findTarget(db, id) {
      const [question] = await db.select().from(questions).where(eq(questions.id, id));
      if (!question) return undefined;
      const optionLines = question.options.map(
        (option, index) => `${index === question.correctIndex ? '✓' : '•'} ${option}`
      );
      return { text: [question.stem, ...optionLines].join('\n') };
    },
  },
};
