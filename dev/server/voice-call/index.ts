import type { DevModule } from '../dev-module';

export async function startVoiceCallModule(): Promise<DevModule> {
  return {};
}
