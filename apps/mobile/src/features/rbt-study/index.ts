import type { AppFeature } from '../../ui/feature';
import { ExamHistoryScreen } from './ExamHistoryScreen';
import { ExamReviewScreen } from './ExamReviewScreen';
import { ExamScreen } from './ExamScreen';
import { FlashcardsScreen } from './FlashcardsScreen';
import { MockExamScreen } from './MockExamScreen';
import { PracticeScreen } from './PracticeScreen';
import { RbtStudyScreen } from './RbtStudyScreen';
import { startServerClock } from './server-clock';
import { examSessionsSlice, openAttemptsSlice, serverClockSlice } from './slices';
import { StudyProgressScreen } from './StudyProgressScreen';
import { StudyReminders } from './StudyReminders';
import { answerWrite, reviewWrite, submitWrite } from './writes';

declare module '../../ui/navigation' {
  interface RouteParams {
    RbtStudy: undefined;
    Flashcards: undefined;
    Practice: undefined;
    MockExam: undefined;
    Exam: { id: string };
    ExamReview: { id: string };
    ExamHistory: undefined;
    StudyProgress: undefined;
  }
}

export const rbtStudyFeature: AppFeature = {
  screens: {
    RbtStudy: { path: 'rbt', getComponent: () => RbtStudyScreen },
    // A swipe on the card must grade it, so only the screen's edge goes back.
    Flashcards: {
      path: 'rbt/flashcards',
      getComponent: () => FlashcardsScreen,
      options: { fullScreenGestureEnabled: false },
    },
    Practice: { path: 'rbt/practice', getComponent: () => PracticeScreen },
    MockExam: { path: 'rbt/mock', getComponent: () => MockExamScreen },
    Exam: { path: 'rbt/attempts/:id', getComponent: () => ExamScreen },
    ExamReview: { path: 'rbt/attempts/:id/review', getComponent: () => ExamReviewScreen },
    ExamHistory: { path: 'rbt/attempts', getComponent: () => ExamHistoryScreen },
    StudyProgress: { path: 'rbt/progress', getComponent: () => StudyProgressScreen },
  },
  persistedSlices: [openAttemptsSlice, examSessionsSlice, serverClockSlice],
  getOutboxHandlers: () => [answerWrite, submitWrite, reviewWrite],
  startListeners: startServerClock,
  SessionEffects: StudyReminders,
};
