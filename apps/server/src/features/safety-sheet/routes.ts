import { createPageSchema, idParamsSchema } from '@steadykin/domain';
import {
  MAX_SAFETY_PHOTO_LENGTH,
  safetySheetInputSchema,
  safetySheetSchema,
} from '@steadykin/domain/safety-sheet';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { createSinglePage } from '../../platform/pagination';
import { listSafetySheets, saveSafetySheet } from './safety-sheets';

const MAX_TEXT_FIELD_BYTES = 16 * 1024;

export function createSafetySheetRoutes({ db }: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/safety-sheets',
      summary: 'List safety sheets with their photos',
      access: 'member',
      response: createPageSchema(safetySheetSchema),
      handle: async ({ user }) => createSinglePage(await listSafetySheets(db, user.id)),
    }),
    defineRoute({
      method: 'put',
      path: '/child-profiles/{id}/safety-sheet',
      summary: "Create or replace a child's safety sheet",
      access: 'member',
      params: idParamsSchema,
      body: safetySheetInputSchema,
      response: safetySheetSchema,
      maxBodyBytes: MAX_SAFETY_PHOTO_LENGTH + MAX_TEXT_FIELD_BYTES,
      rateLimit: { name: 'safety sheet writes', maxCount: 300, windowSec: 3600 },
      handle: ({ user, params, body }) => saveSafetySheet(db, user.id, params.id, body),
    }),
  ];
}
