import type { Comment, Post } from '@steadykin/domain/community';
import sharp from 'sharp';
import { expect } from 'vitest';
import type { TestServer, TestUser } from '../../../../../../test/server/test-server';

export async function createPost(author: TestUser, fields: object = {}): Promise<Post> {
  const response = await author.api.post('/posts', { topic: 'general', body: 'Hello', ...fields });
  expect(response.status).toBe(201);
  return response.data;
}

export async function createComment(author: TestUser, post: Post, body = 'Hi'): Promise<Comment> {
  const response = await author.api.post(`/posts/${post.id}/comments`, { body });
  expect(response.status).toBe(201);
  return response.data;
}

export async function getPost(viewer: TestUser, post: Post): Promise<Post> {
  return (await viewer.api.get(`/posts/${post.id}`)).data;
}

export async function listPostIds(viewer: TestUser, params: object = {}): Promise<string[]> {
  const response = await viewer.api.get('/posts', { params });
  expect(response.status).toBe(200);
  return response.data.items.map((post: Post) => post.id);
}

export function createUsers(server: TestServer, userCount: number): Promise<TestUser[]> {
  return Promise.all(Array.from({ length: userCount }, () => server.createUser()));
}

export function sendReports(reporters: TestUser[], targetId: string, targetType = 'post') {
  return Promise.all(
    reporters.map(({ api }) => api.post('/reports', { targetType, targetId, reason: 'spam' }))
  );
}

export function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function toDataUri(bytes: Buffer): string {
  return `data:image/jpeg;base64,${bytes.toString('base64')}`;
}

export async function createPhoto(): Promise<string> {
  return toDataUri(await createImage().jpeg().toBuffer());
}
