import type { DevModule } from '../dev-module';

export async function startResourcesModule(): Promise<DevModule> {
  return {};
}
