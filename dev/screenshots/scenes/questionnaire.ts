import type { Questionnaire, QuestionnaireResult } from '@steadykin/domain/questionnaire';
import type { Scene, SceneTools } from '../scene';

async function createResult(
  { api }: SceneTools,
  isConcern: (itemIndex: number) => boolean
): Promise<string> {
  const { data: questionnaire } = await api.get<Questionnaire>('/questionnaire?ageMonths=24');
  const answers = questionnaire.items.map((item, index) => item.concernAnswer === isConcern(index));
  const { data } = await api.post<QuestionnaireResult>('/questionnaire/results', {
    childAgeMonths: 24,
    answers,
  });
  return `questionnaire/results/${data.id}`;
}

async function submitAge(
  { page, getText, pressControl }: SceneTools,
  ageMonths: number
): Promise<void> {
  await page.getByLabel(getText('questionnaire:age.label')).fill(String(ageMonths));
  await pressControl('questionnaire:intro.start');
}

export const scenes: Scene[] = [
  {
    name: 'questionnaire-start',
    user: {},
    async path(tools) {
      await createResult(tools, index => index < 4);
      return 'questionnaire';
    },
  },
  {
    name: 'questionnaire-age-out-of-range',
    user: {},
    path: 'questionnaire',
    interact: tools => submitAge(tools, 60),
  },
  {
    name: 'questionnaire-item',
    user: {},
    path: 'questionnaire',
    async interact(tools) {
      await submitAge(tools, 24);
      await tools.pressControl('common:yes');
      await tools.pressControl('common:next');
      await tools.pressControl('common:yes');
    },
  },
  {
    name: 'questionnaire-result',
    user: {},
    path: tools => createResult(tools, index => index < 9),
  },
  {
    name: 'questionnaire-result-skill-loss',
    user: {},
    path: tools => createResult(tools, index => index === 19),
  },
];
