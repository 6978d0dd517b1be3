import { z } from 'zod';

/** The domains of the RBT Test Content Outline, 3rd edition. */
export const EXAM_DOMAINS = ['A', 'B', 'C', 'D', 'E', 'F'] as const;
export const examDomainSchema = z.enum(EXAM_DOMAINS);
export type ExamDomain = z.infer<typeof examDomainSchema>;

const TASK_COUNT_BY_DOMAIN: Record<ExamDomain, number> = { A: 8, B: 3, C: 11, D: 7, E: 4, F: 10 };

export const TASK_CODES = EXAM_DOMAINS.flatMap(domain =>
  Array.from({ length: TASK_COUNT_BY_DOMAIN[domain] }, (_, index) => `${domain}.${index + 1}`)
);
export const taskCodeSchema = z.enum(TASK_CODES);

export function getTaskDomain(taskCode: string): ExamDomain {
  return taskCode.charAt(0) as ExamDomain;
}

/** The outline's weights for 75 scored questions, scaled to 85 by largest remainder. */
export const MOCK_COUNT_BY_DOMAIN: Record<ExamDomain, number> = {
  A: 15,
  B: 9,
  C: 22,
  D: 16,
  E: 11,
  F: 12,
};
export const MOCK_QUESTION_COUNT = 85;
export const MOCK_DURATION_MINUTES = 90;
/** The app's own study target. The BACB publishes no percentage pass mark. */
export const READY_SCORE = 80;
