import type { DevModule } from '../dev-module';

export async function startCommunityModule(): Promise<DevModule> {
  return {};
}
