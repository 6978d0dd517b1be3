import { randomUUID } from 'node:crypto';
import { createPageSchema, idParamsSchema, idSchema } from '@steadykin/domain';
import {
  createJournalEntryRequestSchema,
  getLocalDateTime,
  journalEntryInputSchema,
  journalEntrySchema,
  journalPageQuerySchema,
} from '@steadykin/domain/journal';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import {
  deleteJournalEntry,
  findJournalEntry,
  listJournalEntries,
  saveJournalEntry,
} from './journal-entries';

const entryParamsSchema = idParamsSchema.extend({ entryId: idSchema });

export function createJournalRoutes(context: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/child-profiles/{id}/journal-entries',
      summary: "List a child's journal entries, newest first",
      access: 'member',
      params: idParamsSchema,
      query: journalPageQuerySchema,
      response: createPageSchema(journalEntrySchema),
      handle: ({ user, params, query }) =>
        listJournalEntries(context.db, user.id, params.id, query),
    }),
    defineRoute({
      method: 'post',
      path: '/child-profiles/{id}/journal-entries',
      summary: "Create a journal entry, by default at the current time in the user's time zone",
      access: 'member',
      params: idParamsSchema,
      body: createJournalEntryRequestSchema,
      response: journalEntrySchema,
      status: 201,
      async handle({ user, params, body }) {
        const existingEntry = body.id && (await findJournalEntry(context.db, user.id, body.id));
        if (existingEntry) return existingEntry;
        return saveJournalEntry(context, user.id, {
          ...body,
          id: body.id ?? randomUUID(),
          childId: params.id,
          localDateTime: body.localDateTime ?? getLocalDateTime(context.getNow(), user.timeZone),
        });
      },
    }),
    defineRoute({
      method: 'put',
      path: '/child-profiles/{id}/journal-entries/{entryId}',
      summary: 'Create or replace a journal entry',
      access: 'member',
      params: entryParamsSchema,
      body: journalEntryInputSchema,
      response: journalEntrySchema,
      handle: ({ user, params, body }) =>
        saveJournalEntry(context, user.id, { ...body, id: params.entryId, childId: params.id }),
    }),
    defineRoute({
      method: 'delete',
      path: '/child-profiles/{id}/journal-entries/{entryId}',
      summary: 'Delete a journal entry',
      access: 'member',
      params: entryParamsSchema,
      handle: ({ user, params }) =>
        deleteJournalEntry(context.db, user.id, params.id, params.entryId),
    }),
  ];
}
