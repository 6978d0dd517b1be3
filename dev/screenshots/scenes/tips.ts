import type { Page } from '@steadykin/domain';
import type { DailyTip } from '@steadykin/domain/tips';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'tips-tip',
    user: {},
    path: async ({ api }) =>
      `tips/${(await api.get<Page<DailyTip>>('/tips/daily')).data.items[0]?.id}`,
  },
];
