import type { AppFeature } from '../../ui/feature';
import { ContactScreen } from './ContactScreen';
import { FeedbackScreen } from './FeedbackScreen';
import { HelpCenterScreen } from './HelpCenterScreen';
import { LegalScreen } from './LegalScreen';

declare module '../../ui/navigation' {
  interface RouteParams {
    HelpCenter: undefined;
    Contact: { subject?: string } | undefined;
    Feedback: undefined;
    Legal: { document: 'terms' | 'privacy' };
  }
}

export const helpCenterFeature: AppFeature = {
  screens: {
    HelpCenter: { path: 'help-center', getComponent: () => HelpCenterScreen },
    Contact: { path: 'contact', getComponent: () => ContactScreen },
    Feedback: { path: 'feedback', getComponent: () => FeedbackScreen },
    Legal: { path: 'legal/:document', access: 'public', getComponent: () => LegalScreen },
  },
};
