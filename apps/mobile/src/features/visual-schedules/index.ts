import type { AppFeature } from '../../ui/feature';
import { scheduleWriter } from './endpoints';
import { schedulePlayerSlice } from './player-slice';
import { VisualScheduleEditorScreen } from './VisualScheduleEditorScreen';
import { VisualSchedulePlayerScreen } from './VisualSchedulePlayerScreen';
import { VisualScheduleScreen } from './VisualScheduleScreen';
import { VisualSchedulesScreen } from './VisualSchedulesScreen';
import { VisualSchedulesSync } from './VisualSchedulesSync';

// An `id` names a saved schedule or a template.
declare module '../../ui/navigation' {
  interface RouteParams {
    VisualSchedules: { templateId?: string } | undefined;
    VisualSchedule: { id: string };
    VisualScheduleEditor: { id?: string; kind?: string } | undefined;
    VisualSchedulePlayer: { id: string };
  }
}

export const visualSchedulesFeature: AppFeature = {
  screens: {
    VisualSchedules: { path: 'routines', getComponent: () => VisualSchedulesScreen },
    VisualSchedule: { path: 'routines/view/:id', getComponent: () => VisualScheduleScreen },
    VisualScheduleEditor: {
      path: 'routines/edit/:id?',
      getComponent: () => VisualScheduleEditorScreen,
    },
    VisualSchedulePlayer: {
      path: 'routines/play/:id',
      getComponent: () => VisualSchedulePlayerScreen,
      options: { gestureEnabled: false, autoHideHomeIndicator: true },
    },
  },
  persistedSlices: [schedulePlayerSlice],
  getOutboxHandlers: () => [scheduleWriter.handler],
  SessionEffects: VisualSchedulesSync,
};
