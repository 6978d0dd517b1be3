import { callAudioSchema, callStartSchema, callTurnSchema } from '@steadykin/domain/protocol';
import { z } from 'zod';
import { defineSocketEvent, type SocketEvent } from '../../platform/socket/events';
import type { CallRegistry } from './call-registry';

export function createCallSocketEvents(registry: CallRegistry): SocketEvent[] {
  return [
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
  ];
}
