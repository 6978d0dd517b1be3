import { fork, type ChildProcess } from 'node:child_process';
import { extname } from 'node:path';

/**
 * Forks `workers/<name>`, for work that would block the event loop or retain memory. The build
 * preserves that directory's position relative to this module.
 */
export function forkWorkerProcess(name: string, args: string[] = []): ChildProcess {
  const moduleUrl = new URL(`./workers/${name}${extname(import.meta.url)}`, import.meta.url);
  return fork(moduleUrl, args, { serialization: 'advanced' });
}
