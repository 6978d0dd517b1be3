import account from './account.json';
import { admin } from './admin-catalog';
import chat from './chat.json';
import childProfiles from './child-profiles.json';
import commerce from './commerce.json';
import common from './common.json';
import community from './community.json';
import crisisSupport from './crisis-support.json';
import guides from './guides.json';
import helpCenter from './help-center.json';
import home from './home.json';
import journal from './journal.json';
import moderation from './moderation.json';
import news from './news.json';
import notifications from './notifications.json';
import privacy from './privacy.json';
import profile from './profile.json';
import questionnaire from './questionnaire.json';
import rbtPath from './rbt-path.json';
import rbtStudy from './rbt-study.json';
import resources from './resources.json';
import safetySheet from './safety-sheet.json';
import subscriptions from './subscriptions.json';
import tips from './tips.json';
import videos from './videos.json';
import visualSchedules from './visual-schedules.json';
import voiceCall from './voice-call.json';

export const zh = {
  account,
  // A getter, so that only Admin evaluates its catalog.
  get admin() {
    return admin;
  },
  chat,
  'child-profiles': childProfiles,
  commerce,
  common,
  community,
  'crisis-support': crisisSupport,
  guides,
  'help-center': helpCenter,
  home,
  journal,
  moderation,
  news,
  notifications,
  privacy,
  profile,
  questionnaire,
  'rbt-path': rbtPath,
  'rbt-study': rbtStudy,
  resources,
  'safety-sheet': safetySheet,
  subscriptions,
  tips,
  videos,
  'visual-schedules': visualSchedules,
  'voice-call': voiceCall,
};
