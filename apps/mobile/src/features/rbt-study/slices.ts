import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ClockReading, ExamAttempt } from '@steadykin/domain/rbt-study';
import { accountStateLoaded } from '../../sync/session';

export interface LocalAnswer {
  optionIndex: number;
  answeredAt: string;
}

/** What this device has done in one attempt. Records are keyed by question index. */
export interface ExamSession {
  questionIndex: number;
  answers: Partial<Record<number, LocalAnswer>>;
  flags: Partial<Record<number, boolean>>;
  isSubmitted: boolean;
}

declare module '../../sync/store-types' {
  interface AppState {
    openAttempts: Record<string, ExamAttempt>;
    examSessions: Record<string, ExamSession>;
    serverClock: ClockReading | null;
  }
}

export const EMPTY_SESSION: ExamSession = {
  questionIndex: 0,
  answers: {},
  flags: {},
  isSubmitted: false,
};

export const attemptReceived = createAction<ExamAttempt>('rbtStudy/attemptReceived');

/** Separate from the sessions, so that saving an answer does not rewrite the stored questions. */
export const openAttemptsSlice = createSlice({
  name: 'openAttempts',
  initialState: {} as Record<string, ExamAttempt>,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(attemptReceived, (attempts, { payload: attempt }) => {
      if (attempt.state !== 'in_progress') delete attempts[attempt.id];
      else if (!attempt.isLocked) attempts[attempt.id] = attempt;
    }),
});

export const examSessionsSlice = createSlice({
  name: 'examSessions',
  initialState: {} as Record<string, ExamSession>,
  reducers: {
    examSessionChanged(
      sessions,
      {
        payload: { attemptId, answers, flags, ...changes },
      }: PayloadAction<Partial<ExamSession> & { attemptId: string }>
    ) {
      const session = sessions[attemptId] ?? EMPTY_SESSION;
      sessions[attemptId] = {
        ...session,
        ...changes,
        answers: { ...session.answers, ...answers },
        flags: { ...session.flags, ...flags },
      };
    },
  },
  extraReducers: builder =>
    builder.addCase(attemptReceived, (sessions, { payload: attempt }) => {
      if (attempt.state !== 'in_progress') delete sessions[attempt.id];
    }),
});

export const serverClockSlice = createSlice({
  name: 'serverClock',
  initialState: null as ClockReading | null,
  reducers: { clockReadingTaken: (_reading, { payload }: PayloadAction<ClockReading>) => payload },
  extraReducers: builder =>
    builder.addCase(accountStateLoaded, reading => reading && { ...reading, monotonicMs: null }),
});

export const { examSessionChanged } = examSessionsSlice.actions;
export const { clockReadingTaken } = serverClockSlice.actions;
