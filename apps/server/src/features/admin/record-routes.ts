import { Readable } from 'node:stream';
import { createPageSchema, idParamsSchema } from '@steadykin/domain';
import {
  adminRecordSchema,
  createRecordRequestSchema,
  imageUploadRequestSchema,
  importReportSchema,
  importRequestSchema,
  MAX_UPLOAD_BYTES,
  moveStepRequestSchema,
  recordListQuerySchema,
  recordSummarySchema,
  recordTypeSchema,
  reviewRequestSchema,
  sheetTypeSchema,
  updateRecordRequestSchema,
  uploadSchema,
} from '@steadykin/domain/admin';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { MAX_PHOTO_REQUEST_BYTES } from '../../platform/media/photos';
import { importNewsFeed } from '../news/import-feed';
import { runAsStaff } from './audit';
import { getRow, listRecords, toAdminRecord } from './record-rows';
import { createRecord, deleteRecord, movePathStep, setReview, updateRecord } from './record-writes';
import { exportSheet } from './sheets/export-sheet';
import { importSheet } from './sheets/import-sheet';
import { saveImage, saveSheet, saveVideo } from './uploads';

// Holds a video's captions, or a guide's examples, in six languages.
const MAX_RECORD_BYTES = 4 * 1024 * 1024;

const typeParamsSchema = z.object({ type: recordTypeSchema });
const recordParamsSchema = idParamsSchema.extend({ type: recordTypeSchema });
const sheetParamsSchema = z.object({ type: sheetTypeSchema });

export function createRecordRoutes(context: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/admin/records/{type}',
      summary: 'List, search and sort the records of a type',
      access: 'staff',
      params: typeParamsSchema,
      query: recordListQuerySchema,
      response: createPageSchema(recordSummarySchema),
      handle: ({ params, query }) => listRecords(context, params.type, query),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/records/{type}',
      summary: 'Create a record',
      access: 'staff',
      params: typeParamsSchema,
      body: createRecordRequestSchema,
      response: adminRecordSchema,
      status: 201,
      maxBodyBytes: MAX_RECORD_BYTES,
      handle: ({ user, params, body }) =>
        runAsStaff(context, user, staff => createRecord(staff, params.type, body)),
    }),
    defineRoute({
      method: 'get',
      path: '/admin/records/{type}/{id}',
      summary: 'Get a record',
      access: 'staff',
      params: recordParamsSchema,
      response: adminRecordSchema,
      handle: async ({ params: { type, id } }) =>
        toAdminRecord(context, type, await getRow(context.db, type, id)),
    }),
    defineRoute({
      method: 'patch',
      path: '/admin/records/{type}/{id}',
      summary: 'Update a record, unless it changed since `version`',
      access: 'staff',
      params: recordParamsSchema,
      body: updateRecordRequestSchema,
      response: adminRecordSchema,
      maxBodyBytes: MAX_RECORD_BYTES,
      handle: ({ user, params: { type, id }, body }) =>
        runAsStaff(context, user, staff => updateRecord(staff, type, id, body)),
    }),
    defineRoute({
      method: 'delete',
      path: '/admin/records/{type}/{id}',
      summary: 'Delete a record',
      access: 'staff',
      params: recordParamsSchema,
      handle: ({ user, params: { type, id } }) =>
        runAsStaff(context, user, staff => deleteRecord(staff, type, id)),
    }),
    defineRoute({
      method: 'put',
      path: '/admin/records/{type}/{id}/review',
      summary: 'Record or clear a professional review',
      access: 'staff',
      params: recordParamsSchema,
      body: reviewRequestSchema,
      response: adminRecordSchema,
      handle: ({ user, params: { type, id }, body }) =>
        runAsStaff(context, user, staff => setReview(staff, type, id, body)),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/path-steps/{id}/move',
      summary: 'Move a path step by one position',
      access: 'staff',
      params: idParamsSchema,
      body: moveStepRequestSchema,
      handle: ({ user, params, body }) =>
        runAsStaff(context, user, staff => movePathStep(staff, params.id, body)),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/feeds/{id}/fetch',
      summary: 'Fetch a news feed now',
      access: 'staff',
      params: idParamsSchema,
      response: adminRecordSchema,
      async handle({ user, params: { id } }) {
        const { listTitle } = await getRow(context.db, 'feeds', id);
        await runAsStaff(context, user, staff =>
          staff.writeAuditEntry({
            action: 'fetch_feed',
            targetType: 'feeds',
            targetId: id,
            title: listTitle,
          })
        );
        await importNewsFeed(context, id);
        return toAdminRecord(context, 'feeds', await getRow(context.db, 'feeds', id));
      },
    }),
    ...(['video', 'sheet'] as const).map(kind =>
      defineRoute({
        method: 'post',
        path: `/admin/uploads/${kind}`,
        summary: `Upload a ${kind} as the raw request body`,
        access: 'staff',
        response: uploadSchema,
        status: 201,
        maxBodyBytes: MAX_UPLOAD_BYTES[kind],
        isBodyStreamed: true,
        handle: ({ http }) =>
          (kind === 'video' ? saveVideo : saveSheet)(
            context,
            http.req.raw.body ?? Readable.from([])
          ),
      })
    ),
    defineRoute({
      method: 'post',
      path: '/admin/uploads/image',
      summary: 'Upload a poster or product photo',
      access: 'staff',
      body: imageUploadRequestSchema,
      response: uploadSchema,
      status: 201,
      maxBodyBytes: MAX_PHOTO_REQUEST_BYTES,
      handle: ({ body }) => saveImage(context, body.dataUri),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/sheets/{type}',
      summary: 'Preview or commit the import of an uploaded sheet',
      access: 'staff',
      params: sheetParamsSchema,
      body: importRequestSchema,
      response: importReportSchema,
      handle: ({ user, params, body }) =>
        runAsStaff(context, user, staff => importSheet(staff, params.type, body)),
    }),
    defineRoute({
      method: 'get',
      path: '/admin/sheets/{type}',
      summary: 'Export the records of a type as CSV',
      access: 'staff',
      params: sheetParamsSchema,
      async handle({ user, params: { type } }) {
        await runAsStaff(context, user, staff =>
          staff.writeAuditEntry({ action: 'export', targetType: type })
        );
        return new Response(ReadableStream.from(exportSheet(context.db, type)), {
          headers: {
            'Content-Type': 'text/csv; charset=utf-8',
            'Content-Disposition': `attachment; filename="${type}.csv"`,
          },
        });
      },
    }),
  ];
}
