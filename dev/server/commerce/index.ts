import type { DevModule } from '../dev-module';

export async function startCommerceModule(): Promise<DevModule> {
  return {};
}
