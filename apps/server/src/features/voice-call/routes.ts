import { idParamsSchema } from '@steadykin/domain';
import { saveCallRequestSchema, savedCallSchema } from '@steadykin/domain/voice-call';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { saveCall } from './call-sessions';

export function createCallRoutes(context: ServerContext): Route[] {
  return [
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
  ];
}
