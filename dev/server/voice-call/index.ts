import type { ClientSocket } from '@steadykin/server/src/platform/socket/events';
import type { DevModule } from '../dev-module';
import { startLocalTranscriptionServer } from './transcription-server';

/** True for the browser preview, and for a test that connects with `?transcription=local`. */
function isPreviewOrTest({ handshake }: ClientSocket): boolean {
  const isBrowser = handshake.headers['user-agent']?.startsWith('Mozilla/') ?? false;
  return isBrowser || handshake.query.transcription === 'local';
}

/** A phone does not get the local recognizer, so in development it behaves as in release. */
export async function startVoiceCallModule(): Promise<DevModule> {
  if (process.env.STEADYKIN_TRANSCRIPTION_URL) return {};
  const server = await startLocalTranscriptionServer();
  return {
    environment: server.environment,
    services: {
      transcriptionPolicy(socket, language) {
        const isAllowed = language === 'en' && isPreviewOrTest(socket);
        if (isAllowed) server.preloadRecognizer();
        return isAllowed;
      },
    },
    close: async () => server.close(),
  };
}
