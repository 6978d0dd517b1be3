import { createFeatures } from '@steadykin/server/src/create-features';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { waitForEvent } from '../server/clients';
import { createMalformedValue } from '../server/malformed-values';
import { createTestServer } from '../server/test-server';

const SAMPLE_COUNT = 30;

const server = await createTestServer();
afterAll(() => server.close());

const { paths } = (await server.anonymousApi.get('/openapi.json')).data;
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ method, path, ...operation }))
);
const socketEvents = createFeatures({ ...server.context, io: { on: () => undefined } }).flatMap(
  feature => feature.socketEvents ?? []
);

// A lone surrogate cannot be percent-encoded, so its bytes are written out.
const encodeParameter = value =>
  value === '\ud800'
    ? '%ED%A0%80'
    : encodeURIComponent(typeof value === 'string' ? value : JSON.stringify(value));

function createRequestSchema({ parameters = [], requestBody }) {
  const properties = Object.fromEntries(
    parameters.map(parameter => [parameter.name, parameter.schema])
  );
  const required = parameters
    .filter(parameter => parameter.required)
    .map(parameter => parameter.name);
  const body = requestBody?.content['application/json']?.schema;
  return {
    type: 'object',
    properties: { ...properties, ...(body && { body }) },
    required: body ? [...required, 'body'] : required,
  };
}

function createUrl({ path, parameters = [] }, values) {
  const query = parameters
    .filter(({ name, in: location }) => location === 'query' && values[name] !== undefined)
    .map(({ name }) => `${name}=${encodeParameter(values[name])}`);
  return `${path.replace(/\{(\w+)\}/g, (_match, name) => encodeParameter(values[name] ?? 'x'))}?${query.join('&')}`;
}

test.each(operations.filter(operation => operation.parameters?.length || operation.requestBody))(
  '$method $path never answers 500',
  async operation => {
    const { api } = await server.createUser({ isStaff: true, isPremium: true });
    const list = await api.get(operation.path.split('/{')[0]);
    const ids = (list.data?.items ?? []).slice(0, 3).flatMap(item => item.id ?? []);
    const failures = [];
    for (const sample of fc.sample(createMalformedValue(createRequestSchema(operation), ids), {
      seed: 1,
      numRuns: SAMPLE_COUNT,
    })) {
      const values = sample ?? {};
      const url = createUrl(operation, values);
      const { status } = await api.request({
        method: operation.method,
        url,
        data: JSON.stringify(values.body),
        headers: { 'Content-Type': 'application/json' },
      });
      if (status === 500)
        failures.push(`${url.slice(0, 200)} ${JSON.stringify(values.body)?.slice(0, 300)}`);
    }
    expect(failures).toEqual([]);
  }
);

test.each(socketEvents)('$name never causes an internal error', async ({ name, payload }) => {
  const user = await server.createUser();
  const conversationId = (await user.api.post('/conversations', {})).data.id;
  const socket = await user.connectSocket();
  const errorCodes = [];
  socket.onAny((_name, event) => errorCodes.push(event?.error?.code));
  const schema = z.toJSONSchema(payload, { io: 'input', unrepresentable: 'any' });
  for (const sample of fc.sample(createMalformedValue(schema, [conversationId]), {
    seed: 1,
    numRuns: SAMPLE_COUNT,
  }))
    socket.emit(name, sample);
  socket.emit('chat:send', { conversationId, text: 'hello' });
  await waitForEvent(socket, 'chat:done');
  expect(errorCodes).not.toContain('internal_error');
});
