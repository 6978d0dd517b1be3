import type { DevModule } from '../dev-module';

export async function startDailyContentModule(): Promise<DevModule> {
  return {};
}
