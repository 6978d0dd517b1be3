import type { AppFeature } from '../../ui/feature';
import { SafetySheetsSync, safetySheetWriter } from './endpoints';
import { SafetySheetEditorScreen } from './SafetySheetEditorScreen';
import { SafetySheetScreen } from './SafetySheetScreen';

declare module '../../ui/navigation' {
  interface RouteParams {
    SafetySheet: { childId?: string } | undefined;
    SafetySheetEditor: { childId?: string } | undefined;
  }
}

export const safetySheetFeature: AppFeature = {
  screens: {
    // Public, so that it opens in an emergency after the token has expired.
    SafetySheet: { path: 'safety-sheet', access: 'public', getComponent: () => SafetySheetScreen },
    SafetySheetEditor: { path: 'safety-sheet/edit', getComponent: () => SafetySheetEditorScreen },
  },
  getOutboxHandlers: () => [safetySheetWriter.handler],
  SessionEffects: SafetySheetsSync,
};
