import { createAccountFeature } from './features/account';
import { createAdminFeature } from './features/admin';
import { createChatFeature } from './features/chat';
import { createChildProfilesFeature } from './features/child-profiles';
import { createCommerceFeature } from './features/commerce';
import { createCommunityFeature } from './features/community';
import { createCrisisSupportFeature } from './features/crisis-support';
import { createGuidesFeature } from './features/guides';
import { createHelpCenterFeature } from './features/help-center';
import { createHomeFeature } from './features/home';
import { createJournalFeature } from './features/journal';
import { createModerationFeature } from './features/moderation';
import { createNewsFeature } from './features/news';
import { createNotificationsFeature } from './features/notifications';
import { createPrivacyFeature } from './features/privacy';
import { createQuestionnaireFeature } from './features/questionnaire';
import { createRbtPathFeature } from './features/rbt-path';
import { createRbtStudyFeature } from './features/rbt-study';
import { createResourcesFeature } from './features/resources';
import { createSafetySheetFeature } from './features/safety-sheet';
import { createSubscriptionsFeature } from './features/subscriptions';
import { hasPremiumAccess } from './features/subscriptions/premium-access';
import { createTipsFeature } from './features/tips';
import { createVideosFeature } from './features/videos';
import { createVisualSchedulesFeature } from './features/visual-schedules';
import { createVoiceCallFeature } from './features/voice-call';
import type { ServerContext } from './platform/context';
import type { ServerFeature } from './platform/feature';
import { REPORT_TARGETS } from './report-targets';

/** Ordered from the lowest layer to the highest, which is also the seeding order. */
export function createFeatures(context: ServerContext): ServerFeature[] {
  return [
    createAccountFeature(context, hasPremiumAccess),
    createSubscriptionsFeature(context),
    createNotificationsFeature(context),
    createCrisisSupportFeature(context),
    createChildProfilesFeature(context),
    createGuidesFeature(context),
    createRbtStudyFeature(context),
    createRbtPathFeature(context),
    createResourcesFeature(context),
    createVideosFeature(context),
    createTipsFeature(context),
    createNewsFeature(context),
    createCommerceFeature(context),
    createHelpCenterFeature(context),
    createJournalFeature(context),
    createVisualSchedulesFeature(context),
    createSafetySheetFeature(context),
    createModerationFeature(context, REPORT_TARGETS),
    createChatFeature(context),
    createCommunityFeature(context),
    createQuestionnaireFeature(context),
    createVoiceCallFeature(context),
    createHomeFeature(context),
    createPrivacyFeature(context),
    createAdminFeature(context),
  ];
}
