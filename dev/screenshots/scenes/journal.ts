import { addDays } from '@steadykin/domain';
import type { Scene, SceneTools } from '../scene';
import { createSampleChild } from './child-profiles';

const SAMPLE_ENTRIES = [
  { ageDays: 1, time: '18:10', kind: 'win', note: 'Asked for a break with his picture app.' },
  {
    ageDays: 1,
    time: '15:40',
    triggers: ['noise', 'tiredness'],
    supports: ['headphones'],
    location: 'store',
    durationMin: 15,
    intensity: 'strong',
  },
  { ageDays: 2, time: '02:30', kind: 'bad_night' },
  { ageDays: 4, time: '16:05', triggers: ['transition'], supports: ['quiet_space', 'time'] },
  { ageDays: 8, time: '15:15', triggers: ['noise'], supports: ['quiet_space'] },
  { ageDays: 10, time: '08:20', triggers: ['transition'], supports: ['pictures'] },
  { ageDays: 12, time: '16:45', triggers: ['hunger', 'noise'], supports: ['food_or_drink'] },
  { ageDays: 15, time: '15:30', triggers: ['noise'], supports: ['quiet_space'] },
  { ageDays: 17, time: '19:00', triggers: ['tiredness'] },
  { ageDays: 19, time: '16:20', triggers: ['noise'], supports: ['quiet_space', 'headphones'] },
  { ageDays: 24, time: '11:10' },
];

function openWithEntries(path: string): (tools: SceneTools) => Promise<string> {
  return async tools => {
    const url = `/child-profiles/${await createSampleChild(tools)}/journal-entries`;
    const today = new Date().toISOString().slice(0, 10);
    await Promise.all(
      SAMPLE_ENTRIES.map(({ ageDays, time, ...fields }) =>
        tools.api.post(url, {
          kind: 'meltdown',
          localDateTime: `${addDays(today, -ageDays)}T${time}:00`,
          ...fields,
        })
      )
    );
    return path;
  };
}

export const scenes: Scene[] = [
  { name: 'journal-empty', user: {}, path: 'journal' },
  { name: 'journal-list', user: {}, path: openWithEntries('journal') },
  {
    name: 'journal-editor',
    user: {},
    path: 'journal',
    async interact({ pressControl }) {
      await pressControl('journal:logKind');
      await pressControl('journal:addDetails');
      await pressControl('journal:triggers.noise');
    },
  },
  {
    name: 'journal-time-picker',
    user: {},
    path: 'journal/entry',
    interact: ({ pressControl }) => pressControl('journal:editor.time'),
  },
  {
    name: 'journal-time-typing',
    user: {},
    path: 'journal/entry',
    async interact({ pressControl }) {
      await pressControl('journal:editor.time');
      await pressControl('common:time.useKeyboard');
    },
  },
  {
    name: 'journal-date-picker',
    user: {},
    path: 'journal/entry',
    interact: ({ pressControl }) => pressControl('journal:editor.date'),
  },
  { name: 'journal-patterns', user: {}, path: openWithEntries('journal/patterns') },
  {
    name: 'journal-patterns-too-few',
    user: {},
    path: openWithEntries('journal/patterns'),
    interact: ({ pressControl }) => pressControl('journal:kinds.bad_night'),
  },
  { name: 'journal-report', user: {}, path: openWithEntries('journal/report') },
];
