import { stat } from 'node:fs/promises';
import { LANGUAGES } from '@steadykin/domain';
import { parseCaptions, VIDEO_CATEGORIES } from '@steadykin/domain/videos';
import axios from 'axios';
import { eq } from 'drizzle-orm';
import { parseFile } from 'music-metadata';
import { describe, expect, test } from 'vitest';
import { useTestServer, type TestUser } from '../../../../../../test/server/test-server';
import { findContinueVideo } from '../continue-video';
import { seedVideos } from '../seed';
import { videos } from '../tables';

const server = useTestServer();

const listVideos = async (user: TestUser, query = '') =>
  (await user.api.get(`/videos?${query}`)).data.items;
const findVideo = async (user: TestUser, premium: boolean) =>
  (await listVideos(user)).find(video => video.premium === premium);
const saveProgress = (user: TestUser, id: string, positionSec: number) =>
  user.api.put(`/videos/${id}/progress`, { positionSec });

describe('starter lessons', () => {
  test.each(VIDEO_CATEGORIES)('category %s has three model-written lessons', async category => {
    const items = await listVideos(await server.createUser(), `category=${category}`);
    expect(items).toMatchObject(Array(3).fill({ category, isModelWritten: true }));
  });

  test('each file is H.264 and AAC, 60 to 90 seconds long and under 1 MB', async () => {
    for (const { videoKey, durationSec } of await server.db.select().from(videos)) {
      const path = server.context.media.getFilePath(videoKey);
      const { format } = await parseFile(path);
      expect(format.trackInfo.map(track => track.codecName).join()).toMatch(/avc1.*AAC/);
      expect(Math.abs(format.duration! - durationSec)).toBeLessThan(1);
      expect(durationSec >= 60 && durationSec <= 90).toBe(true);
      expect((await stat(path)).size).toBeLessThan(1_000_000);
    }
  });

  test('every language has a caption for each English one', async () => {
    for (const { captions } of await server.db.select().from(videos)) {
      const listStarts = language => parseCaptions(captions![language]).map(cue => cue.startSec);
      for (const language of LANGUAGES) expect(listStarts(language)).toEqual(listStarts('en'));
    }
  });
});

describe('access', () => {
  test('a locked video is listed without a url', async () => {
    const video = await findVideo(await server.createUser(), true);
    expect(video.locked).toBe(true);
    expect(video).not.toHaveProperty('url');
  });

  test('a locked video answers 402', async () => {
    const user = await server.createUser();
    const response = await user.api.get(`/videos/${(await findVideo(user, true)).id}`);
    expect([response.status, response.data.error.code]).toEqual([402, 'premium_required']);
  });

  test("a locked video's file is not served under its poster's signature", async () => {
    const { posterUrl } = await findVideo(await server.createUser(), true);
    expect((await fetch(posterUrl.replace('.jpg', '.mp4'))).status).toBe(403);
  });

  test('a subscriber can request a range of a premium video', async () => {
    const { url } = await findVideo(await server.createUser({ isPremium: true }), true);
    const { status, data } = await axios.get(url, {
      headers: { Range: 'bytes=100-199' },
      responseType: 'arraybuffer',
    });
    expect([status, data.length]).toEqual([206, 100]);
  });

  test('a url expires', async () => {
    const { url } = await findVideo(await server.createUser(), false);
    server.setNow(new Date(Date.now() + 13 * 3_600_000));
    expect((await fetch(url)).status).toBe(403);
  });

  test('a video is not listed before its publication time', async () => {
    server.setNow('2025-12-31T00:00:00Z');
    expect(await listVideos(await server.createUser())).toEqual([]);
  });
});

test("title and captions are in the user's language", async () => {
  const user = await server.createUser({ language: 'es' });
  const { data } = await user.api.get(`/videos/${(await findVideo(user, false)).id}`);
  expect(data).toMatchObject({ title: 'Dar tiempo para responder', captionLanguage: 'es' });
  expect(data.cues[0].text).toMatch(/^Muchos niños/);
});

test('pages repeat and skip nothing', async () => {
  const user = await server.createUser();
  const { data: first } = await user.api.get('/videos?limit=5');
  const rest = await listVideos(user, `cursor=${first.nextCursor}`);
  expect([...first.items, ...rest]).toEqual(await listVideos(user));
});

describe('progress', () => {
  test('a position belongs to the user who saved it', async () => {
    const users = await Promise.all([server.createUser(), server.createUser()]);
    await saveProgress(users[0], (await findVideo(users[0], false)).id, 30);
    const seenVideos = await Promise.all(users.map(user => findVideo(user, false)));
    expect(seenVideos.map(video => video.positionSec)).toEqual([30, 0]);
  });

  test('a video stays completed while it is watched again', async () => {
    const user = await server.createUser();
    const { id, durationSec } = await findVideo(user, false);
    await saveProgress(user, id, durationSec);
    expect((await saveProgress(user, id, 5)).data).toMatchObject({
      positionSec: 5,
      completed: true,
    });
  });

  test('a position that waited offline does not replace a more recent one', async () => {
    const user = await server.createUser();
    const { id } = await findVideo(user, false);
    await saveProgress(user, id, 40);
    const { data } = await user.api.put(`/videos/${id}/progress`, {
      positionSec: 10,
      ageSec: 3600,
    });
    expect(data.positionSec).toBe(40);
  });

  test('the video to continue is the latest unfinished one', async () => {
    const user = await server.createUser({ isPremium: true });
    const [older, newer, finished] = await listVideos(user);
    const positions = [
      [older, 10],
      [newer, 20],
      [finished, finished.durationSec],
    ];
    for (const [index, [video, positionSec]] of positions.entries()) {
      server.setNow(new Date(Date.now() + index * 1000));
      await saveProgress(user, video.id, positionSec);
    }
    expect(await findContinueVideo(server.context, user)).toMatchObject({ id: newer.id });
  });

  test('a negative position answers 400', async () => {
    const user = await server.createUser();
    expect((await saveProgress(user, (await findVideo(user, false)).id, -1)).status).toBe(400);
  });
});

test('seeding again does not restore a deleted lesson', async () => {
  await server.db.delete(videos).where(eq(videos.videoKey, 'lesson-calm-corner.mp4'));
  await seedVideos(server.db, server.context.media);
  expect(await server.db.$count(videos)).toBe(11);
});
