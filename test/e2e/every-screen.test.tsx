import { randomUUID } from 'node:crypto';
import { SCREENS } from '@steadykin/mobile/src/shell/features';
import { screen, waitFor } from '@testing-library/react-native';
import { createAccount, launchApp, openDeepLink, pressControl } from '../app/e2e';
import { findFontScaleProblems, findTreeProblems } from '../app/rendered-tree';
import { createSampleRecords } from '../app/sample-records';

const FAILURE_TITLES = /^(Something went wrong|This didn't load)$/;
const STAFF_FIELDS = {
  role: 'specialist',
  isStaff: true,
  lat: 35.78,
  lng: -78.64,
  areaName: 'Raleigh, NC',
};

type ParamsByRoute = Record<string, Record<string, string>>;

/** The controls that lead from a caregiver's Home to each of the app's functions. */
const TAPS_FROM_HOME: Record<string, string[]> = {
  CrisisSupport: ['Help now'],
  VoiceCall: ['Having a hard moment?'],
  Conversation: ['Ask', 'New chat'],
  Guides: ['Guides'],
  Videos: ['Lessons'],
  Questionnaire: ['Early signs'],
  Programmes: ['Benefits'],
  Store: ['Store'],
  Journal: ['Tools', 'Moments journal'],
  VisualSchedules: ['Tools', 'Picture routines'],
  SafetySheet: ['Tools', 'Safety sheet'],
  ChildProfiles: ['Tools', 'Your children'],
  News: ['Learn', 'News'],
  Flashcards: ['Learn', 'Flashcards'],
  RbtPath: ['Learn', 'RBT path'],
  Practice: ['Learn', 'RBT study', 'Practice questions'],
  MockExam: ['Learn', 'RBT study', 'Mock exam'],
  StudyProgress: ['Learn', 'RBT study', 'Your progress'],
  NewPost: ['Community', 'New post'],
  Resources: ['Nearby'],
  Notifications: ['Notifications'],
  Paywall: ['Profile', 'Premium'],
  Orders: ['Profile', 'Orders'],
  HelpCenter: ['Profile', 'Help Center'],
  Feedback: ['Profile', 'Give feedback'],
  DataControls: ['Profile', 'Your data'],
};

function getRouteParams(ids: Awaited<ReturnType<typeof createSampleRecords>>): ParamsByRoute {
  return {
    AdminImport: { type: 'resources' },
    AdminNewRecord: { type: 'questions' },
    AdminRecord: { type: 'tips', id: ids.tip },
    AdminRecords: { type: 'videos' },
    Conversation: { id: ids.conversation },
    Exam: { id: ids.openExam },
    ExamReview: { id: ids.finishedExam },
    Guide: { id: ids.guide },
    Legal: { document: 'privacy' },
    NewsItem: { id: ids.newsItem },
    Order: { id: ids.order },
    Post: { id: ids.post },
    Product: { id: ids.product },
    Programme: { id: ids.programme },
    QuestionnaireResult: { id: ids.questionnaireResult },
    Resource: { id: ids.resource },
    Tip: { id: ids.tip },
    Video: { id: ids.video },
    VisualSchedule: { id: ids.schedule },
    VisualScheduleEditor: { id: ids.schedule },
    VisualSchedulePlayer: { id: ids.schedule },
  };
}

function createPath(routeName: string, pattern: string, params: Record<string, string> = {}) {
  return pattern.replace(/:(\w+)(\??)/g, (_match, name, optionalMark) => {
    if (!params[name] && !optionalMark)
      throw new Error(`Route ${routeName} needs a value for parameter ${name} in this test`);
    return params[name] ?? '';
  });
}

function waitForRoute(routeName: string) {
  const [, definition] = SCREENS.find(([name]) => name === routeName);
  return waitFor(() => {
    if (screen.UNSAFE_queryAllByType(definition.getComponent()).length === 0)
      throw new Error(`Route ${routeName} did not render`);
  });
}

/** Opens each screen of the given access levels, and returns the problems of all of them. */
async function findScreenProblems(accessLevels: string[], paramsByRoute: ParamsByRoute = {}) {
  const problems: string[] = [];
  for (const [routeName, { path, access = 'member' }] of SCREENS) {
    if (!accessLevels.includes(access)) continue;
    await openDeepLink(createPath(routeName, path, paramsByRoute[routeName]));
    await waitForRoute(routeName);
    await waitFor(() => {
      if (screen.queryAllByTestId('skeleton').length > 0)
        throw new Error(`Route ${routeName} did not finish loading`);
    });
    const failureTitles = screen.queryAllByText(FAILURE_TITLES).map(text => text.props.children);
    if (routeName !== 'CrisisSupport' && screen.queryAllByLabelText('Help now').length === 0)
      problems.push(`${routeName}: Help now is missing`);
    const tree = screen.toJSON();
    for (const problem of [
      ...failureTitles,
      ...findTreeProblems(tree),
      ...findFontScaleProblems(tree),
    ])
      problems.push(`${routeName}: ${problem}`);
    if (accessLevels.includes('member')) await openDeepLink('');
  }
  return problems;
}

test('every screen of a signed-in user loads and passes the rendered-tree check', async () => {
  const account = await createAccount(STAFF_FIELDS);
  const ids = await createSampleRecords(account.api);
  await launchApp({ account });
  expect(await findScreenProblems(['member', 'staff', 'public'], getRouteParams(ids))).toEqual([]);
});

test('every sign-in screen passes the rendered-tree check', async () => {
  await launchApp();
  const paramsByRoute = { SignInCode: { challengeId: randomUUID() } };
  expect(await findScreenProblems(['signedOut'], paramsByRoute)).toEqual([]);
});

test('every onboarding screen passes the rendered-tree check', async () => {
  await launchApp({ account: await createAccount({ termsAcceptedAt: null }) });
  expect(await findScreenProblems(['onboarding'])).toEqual([]);
});

test('each function is at most three taps from Home', async () => {
  await launchApp({ account: await createAccount() });
  for (const [routeName, labels] of Object.entries(TAPS_FROM_HOME)) {
    expect(labels.length).toBeLessThanOrEqual(3);
    for (const label of labels)
      await pressControl(new RegExp(`^${label.replace('?', '\\?')}($|[,. ])`));
    await waitForRoute(routeName);
    await openDeepLink('');
  }
});
