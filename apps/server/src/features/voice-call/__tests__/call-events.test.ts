import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { formatLine, OPENING_TURN } from '@steadykin/assistant/call';
import { eq } from 'drizzle-orm';
import type { Socket } from 'socket.io-client';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { listenOnLoopback } from '../../../../../../dev/server/ports';
import { startTranscriptionServer } from '../../../../../../dev/server/voice-call/transcription-server';
import { waitForEvent } from '../../../../../../test/server/clients';
import { startScriptedChatServer } from '../../../../../../test/server/scripted-chat-server';
import {
  createSilencePcm,
  readSpeechPcm,
  splitPcm,
} from '../../../../../../test/server/speech-fixtures';
import { useTestServer, type TestUser } from '../../../../../../test/server/test-server';
import { callSessions } from '../tables';

const transcribeWav = vi.fn<(wav: Uint8Array) => Promise<object>>();
const transcriptionServer = await startTranscriptionServer(transcribeWav);
const chatServer = await startScriptedChatServer();
let isSpeechStalled = false;
const speechServer = createServer((_request, response) => {
  if (!isSpeechStalled) response.writeHead(200, { 'content-type': 'audio/mpeg' }).end('clip');
});
const speechPort = await listenOnLoopback(speechServer);

const server = useTestServer({
  environment: {
    ...transcriptionServer.environment,
    STEADYKIN_CHAT_URL: chatServer.url,
    STEADYKIN_SPEECH_URL: `http://127.0.0.1:${speechPort}/v1`,
  },
});

beforeEach(() => {
  transcribeWav.mockReset().mockResolvedValue({ text: 'No.' });
  isSpeechStalled = false;
});
afterAll(() => {
  transcriptionServer.close();
  chatServer.close();
  speechServer.close().closeAllConnections();
});

async function connectCaller(user?: TestUser): Promise<Socket> {
  const socket = await (user ?? (await server.createUser())).connectSocket();
  onTestFinished(() => void socket.disconnect());
  return socket;
}

async function startCall(user?: TestUser, id = randomUUID()): Promise<Socket> {
  const socket = await connectCaller(user);
  socket.emit('call:start', { id });
  await waitForEvent(socket, 'call:ready');
  return socket;
}

function sendTurnAudio(socket: Socket, pcm: Buffer, sampleRate = 16_000): void {
  for (const data of splitPcm(Buffer.concat([pcm, createSilencePcm(3000)]), 9600))
    socket.emit('call:audio', { turnId: 0, data, sampleRate });
}

function collectTranscripts(
  socket: Socket
): Promise<{ text: string; lineKey?: string; audioUri?: string }[]> {
  const transcripts = [];
  return new Promise(resolve =>
    socket.on('call:transcript', transcript => {
      transcripts.push(transcript);
      if (transcript.isFinal || transcript.text === '') resolve(transcripts);
    })
  );
}

async function requestFirstStep() {
  const socket = await startCall();
  const state = {
    ...OPENING_TURN.state,
    phase: 'pain',
    hasSteadied: true,
    situation: 'meltdown_home',
  };
  socket.emit('call:turn', { turnId: 1, state, input: { source: 'tap', choice: 'no_pain' } });
  return (await collectTranscripts(socket))[0]!;
}

async function expectErrorCode(socket: Socket, code: string): Promise<void> {
  expect(await waitForEvent(socket, 'call:error')).toMatchObject({ error: { code } });
}

describe('speech', () => {
  test('is transcribed and answered sentence by sentence', async () => {
    const socket = await startCall();
    sendTurnAudio(socket, readSpeechPcm('no'));
    expect(await collectTranscripts(socket)).toMatchObject([
      { speaker: 'user', text: 'No.' },
      { speaker: 'assistant', lineKey: 'emergency.general' },
      { speaker: 'assistant', lineKey: 'ask.emergency' },
    ]);
  });

  test('is recognized as speech at 48 kHz', async () => {
    const socket = await startCall();
    const samples = splitPcm(readSpeechPcm('ready'), 2);
    sendTurnAudio(
      socket,
      Buffer.concat(samples.flatMap(sample => [sample, sample, sample])),
      48_000
    );
    expect((await collectTranscripts(socket))[0]!.text).toBe('No.');
  });

  test('is all that reaches the transcription server', async () => {
    const socket = await startCall();
    const tone = Int16Array.from(
      { length: 32_000 },
      (_value, index) => 20_000 * Math.sin(index / 5)
    );
    sendTurnAudio(
      socket,
      Buffer.concat([Buffer.from(tone.buffer), createSilencePcm(2000), readSpeechPcm('ready')])
    );
    await collectTranscripts(socket);
    expect(transcribeWav.mock.calls.map(([wav]) => wav.length < 48_000)).toEqual([true]);
  });

  test('yields no words when the recognizer describes a sound', async () => {
    transcribeWav.mockResolvedValue({ text: '[child crying]' });
    const socket = await startCall();
    sendTurnAudio(socket, readSpeechPcm('no'));
    expect(await collectTranscripts(socket)).toMatchObject([{ speaker: 'user', text: '' }]);
  });

  test.each([
    ['answers with an error body', async () => ({ error: 'bad audio' })],
    ['stalls', () => new Promise<object>(() => undefined)],
  ])('fails when the transcription server %s', async (_name, respond) => {
    transcribeWav.mockImplementation(respond);
    const socket = await startCall();
    sendTurnAudio(socket, readSpeechPcm('no'));
    await expectErrorCode(socket, 'transcription_unavailable');
  });
});

describe('a step', () => {
  const SCRIPTED_STEP = formatLine('step.clearSpace', { language: 'en' });

  test('is worded by the chat model', async () => {
    chatServer.script = () => ({ deltas: ['Slide the chairs ', 'away from her.'] });
    expect((await requestFirstStep()).text).toBe('Slide the chairs away from her.');
  });

  test('keeps its script when the model suggests a restraint', async () => {
    chatServer.script = () => ({ deltas: ['Hold her arms down.'] });
    expect((await requestFirstStep()).text).toBe(SCRIPTED_STEP);
  });

  test('keeps its script when the model stalls', async () => {
    chatServer.script = () => ({ ending: 'stall' });
    expect((await requestFirstStep()).text).toBe(SCRIPTED_STEP);
  });

  test('carries the audio of the speech server', async () => {
    chatServer.script = () => ({ status: 500 });
    expect((await requestFirstStep()).audioUri).toBe(`data:audio/mpeg;base64,${btoa('clip')}`);
  });

  test('arrives without audio when the speech server stalls', async () => {
    chatServer.script = () => ({ status: 500 });
    isSpeechStalled = true;
    expect(await requestFirstStep()).not.toHaveProperty('audioUri');
  });
});

describe('bad input', () => {
  const CHUNK = { data: createSilencePcm(100), sampleRate: 16_000 };

  test('audio before call:start is refused', async () => {
    const socket = await connectCaller();
    socket.emit('call:audio', CHUNK);
    await expectErrorCode(socket, 'call_not_started');
  });

  test.each([
    ['a sample rate of 1 Hz', { sampleRate: 1 }],
    ['an oversized chunk', { data: createSilencePcm(4000) }],
    ['an odd byte count', { data: Buffer.alloc(3) }],
    ['text in place of audio', { data: 'audio' }],
  ])('%s is refused', async (_name, fields) => {
    const socket = await startCall();
    socket.emit('call:audio', { ...CHUNK, ...fields });
    await expectErrorCode(socket, 'invalid_request');
  });

  test('a flood of chunks is rate limited', async () => {
    const socket = await startCall();
    for (let index = 0; index < 400; index++)
      socket.emit('call:audio', { ...CHUNK, data: Buffer.alloc(2) });
    await expectErrorCode(socket, 'rate_limited');
  });

  test('a second call ends the first', async () => {
    const user = await server.createUser();
    const firstEnd = waitForEvent(await startCall(user), 'call:end');
    await startCall(user);
    expect(await firstEnd).toEqual({ reason: 'replaced' });
  });

  test('a call ends 30 minutes after it began, even across a reconnection', async () => {
    const id = randomUUID();
    const socket = await startCall(undefined, id);
    server.setNow(new Date(Date.now() + 30 * 60_000));
    socket.emit('call:start', { id });
    expect(await waitForEvent(socket, 'call:end')).toEqual({ reason: 'time_limit' });
  });
});

describe('the call session', () => {
  const RECORD = { startedAt: '2027-01-05T10:00:00.000Z', durationSec: 90 };
  const outcome = { state: OPENING_TURN.state, context: { language: 'es' } };

  test('ends when the socket disconnects', async () => {
    const id = randomUUID();
    (await startCall(undefined, id)).disconnect();
    await expect
      .poll(
        async () => (await server.db.select().from(callSessions).where(eq(callSessions.id, id)))[0],
        { timeout: 10_000 }
      )
      .toMatchObject({ endedAt: expect.any(String), summary: null });
  });

  test('has its summary composed in the language of the call', async () => {
    const { api } = await server.createUser();
    const { data } = await api.put(`/calls/${randomUUID()}`, { ...RECORD, outcome });
    expect(data.summary).toContain('Qué pasó');
  });

  test('keeps its summary when an earlier write is replayed', async () => {
    const { api } = await server.createUser();
    const path = `/calls/${randomUUID()}`;
    await api.put(path, { ...RECORD, outcome });
    expect((await api.put(path, RECORD)).data.summary).toEqual(expect.any(String));
  });

  test('of another user is not found', async () => {
    const path = `/calls/${randomUUID()}`;
    await (await server.createUser()).api.put(path, RECORD);
    expect((await (await server.createUser()).api.put(path, RECORD)).status).toBe(404);
  });
});
