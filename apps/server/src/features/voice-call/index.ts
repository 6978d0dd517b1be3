import { idParamsSchema } from '@steadykin/domain';
import { callAudioSchema, callStartSchema, callTurnSchema } from '@steadykin/domain/protocol';
import { saveCallRequestSchema, savedCallSchema } from '@steadykin/domain/voice-call';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { defineSocketEvent } from '../../platform/socket/events';
import { CallRegistry } from './call-registry';
import { saveCall } from './call-sessions';

export function createVoiceCallFeature(context: ServerContext): ServerFeature {
  const registry = new CallRegistry(context);
  return {
    routes: [
      defineRoute({
        method: 'put',
        path: '/calls/{id}',
        summary: 'Store a finished call and, optionally, save its summary to Chat',
        access: 'member',
        params: idParamsSchema,
        body: saveCallRequestSchema,
        response: savedCallSchema,
        rateLimit: { name: 'saved calls', maxCount: 120, windowSec: 3600 },
        handle: ({ user, params, body }) => saveCall(context, user.id, params.id, body),
      }),
    ],
    socketEvents: [
      defineSocketEvent({
        name: 'call:start',
        payload: callStartSchema,
        errorEvent: 'call:error',
        rateLimit: { name: 'call starts', maxCount: 20, windowSec: 60 },
        handle: (socket, request) => registry.startCall(socket, request),
      }),
      defineSocketEvent({
        name: 'call:turn',
        payload: callTurnSchema,
        errorEvent: 'call:error',
        rateLimit: { name: 'call turns', maxCount: 90, windowSec: 60 },
        handle: (socket, turn) => registry.getCall(socket).startTurn(turn),
      }),
      defineSocketEvent({
        name: 'call:audio',
        payload: callAudioSchema,
        errorEvent: 'call:error',
        rateLimit: { name: 'audio chunks', maxCount: 300, windowSec: 5 },
        handle: (socket, audio) => registry.getCall(socket).addAudio(audio),
      }),
      defineSocketEvent({
        name: 'call:end',
        payload: z.unknown(),
        errorEvent: 'call:error',
        rateLimit: { name: 'call ends', maxCount: 60, windowSec: 60 },
        handle: socket => registry.endCall(socket),
      }),
    ],
    onSocketDisconnect: socket => void registry.endCall(socket),
    close: () => registry.close(),
  };
}
