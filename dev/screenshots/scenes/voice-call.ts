import { setTimeout as sleep } from 'node:timers/promises';
import type { Scene, SceneTools } from '../scene';

/** Longer than the interval in which the reply buttons ignore a second tap. */
const REPLY_INTERVAL_MS = 450;

async function pressReplies({ pressControl }: SceneTools, ...choices: string[]): Promise<void> {
  for (const choice of choices) {
    await pressControl(`voice-call:choices.${choice}`);
    await sleep(REPLY_INTERVAL_MS);
  }
}

async function typeReply({ page, getText, pressControl }: SceneTools, text: string): Promise<void> {
  await pressControl('voice-call:controls.type');
  await page.getByLabel(getText('voice-call:typeReply')).fill(text);
  await pressControl('voice-call:send');
}

export const scenes: Scene[] = [
  { name: 'voice-call-opening', user: {}, path: 'call' },
  {
    name: 'voice-call-breathing',
    user: null,
    path: 'call',
    interact: tools => pressReplies(tools, 'safe'),
  },
  {
    name: 'voice-call-situation',
    user: {},
    path: 'call',
    interact: tools => pressReplies(tools, 'safe', 'ready'),
  },
  {
    name: 'voice-call-step',
    user: {},
    path: 'call',
    interact: tools => pressReplies(tools, 'safe', 'ready', 'meltdown_car'),
  },
  {
    name: 'voice-call-emergency',
    user: {},
    path: 'call',
    interact: tools => typeReply(tools, 'She swallowed a button battery'),
  },
  {
    name: 'voice-call-transcript',
    user: {},
    path: 'call',
    async interact(tools) {
      await pressReplies(tools, 'safe', 'ready', 'meltdown_car');
      await tools.pressControl('voice-call:transcript');
    },
  },
  {
    name: 'voice-call-summary',
    user: {},
    path: 'call',
    async interact(tools) {
      await pressReplies(tools, 'safe', 'ready', 'meltdown_car', 'better');
      await tools.pressControl('voice-call:controls.end');
    },
  },
];
