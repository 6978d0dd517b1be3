import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { AxiosInstance } from 'axios';
import type { Page } from 'playwright-core';
import type { DemoPersona, NewUser } from '../server/demo-users';
import type { DevServer } from '../server/dev-server';

export interface SceneTools {
  page: Page;
  /** Signed in as the scene's user, with /api as its base URL. */
  api: AxiosInstance;
  server: DevServer;
  userId: string;
  /** Returns the interface text of `namespace:key` in the language being captured. */
  getText(key: string): string;
  /** Presses the control whose accessible name starts with the text of `namespace:key`. */
  pressControl(key: string): Promise<void>;
}

/** One state of one screen. */
export interface Scene {
  name: string;
  /** A demo persona, the fields of a new user, or null for signed out. */
  user: DemoPersona | Partial<NewUser> | null;
  /** The deep link's path. A function can create records first. */
  path: string | ((tools: SceneTools) => Promise<string>);
  interact?(tools: SceneTools): Promise<void>;
}

/** Loads the `scenes` export of each file in scenes/ whose name starts with one of `prefixes`. */
export async function loadScenes(prefixes: string[] = ['']): Promise<Scene[]> {
  const directory = join(import.meta.dirname, 'scenes');
  const fileNames = (await readdir(directory)).filter(name =>
    prefixes.some(prefix => name.startsWith(prefix))
  );
  const modules: { scenes: Scene[] }[] = await Promise.all(
    fileNames.map(name => import(join(directory, name)))
  );
  return modules.flatMap(module => module.scenes);
}
