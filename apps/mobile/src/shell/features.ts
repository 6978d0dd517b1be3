import { accountFeature } from '../features/account';
import { adminFeature } from '../features/admin';
import { chatFeature } from '../features/chat';
import { childProfilesFeature } from '../features/child-profiles';
import { commerceFeature } from '../features/commerce';
import { communityFeature } from '../features/community';
import { crisisSupportFeature } from '../features/crisis-support';
import { guidesFeature } from '../features/guides';
import { helpCenterFeature } from '../features/help-center';
import { homeFeature } from '../features/home';
import { journalFeature } from '../features/journal';
import { moderationFeature } from '../features/moderation';
import { newsFeature } from '../features/news';
import { notificationsFeature } from '../features/notifications';
import { privacyFeature } from '../features/privacy';
import { profileFeature } from '../features/profile';
import { questionnaireFeature } from '../features/questionnaire';
import { rbtPathFeature } from '../features/rbt-path';
import { rbtStudyFeature } from '../features/rbt-study';
import { resourcesFeature } from '../features/resources';
import { safetySheetFeature } from '../features/safety-sheet';
import { subscriptionsFeature } from '../features/subscriptions';
import { tipsFeature } from '../features/tips';
import { videosFeature } from '../features/videos';
import { visualSchedulesFeature } from '../features/visual-schedules';
import { voiceCallFeature } from '../features/voice-call';
import type { AppFeature, ScreenDefinition } from '../ui/feature';

export const FEATURES: AppFeature[] = [
  accountFeature,
  subscriptionsFeature,
  notificationsFeature,
  crisisSupportFeature,
  childProfilesFeature,
  guidesFeature,
  rbtStudyFeature,
  rbtPathFeature,
  resourcesFeature,
  videosFeature,
  tipsFeature,
  newsFeature,
  commerceFeature,
  helpCenterFeature,
  journalFeature,
  visualSchedulesFeature,
  safetySheetFeature,
  moderationFeature,
  chatFeature,
  communityFeature,
  questionnaireFeature,
  voiceCallFeature,
  homeFeature,
  profileFeature,
  privacyFeature,
  adminFeature,
];

export const SCREENS: [name: string, screen: ScreenDefinition][] = FEATURES.flatMap(feature =>
  Object.entries(feature.screens ?? {})
);
