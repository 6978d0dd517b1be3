import { hash } from 'node:crypto';
import { users } from '@steadykin/server/src/features/account/tables';
import { insertPost } from '@steadykin/server/src/features/community/posts';
import { comments, postLikes } from '@steadykin/server/src/features/community/tables';
import type { Database } from '@steadykin/server/src/platform/database/connection';
import type { Translator } from '@steadykin/server/src/platform/translator';
import type { DevModule } from '../dev-module';
import { DEMO_AUTHORS, DEMO_POSTS, type DemoPost, type DemoText } from './demo-posts';

const HOUR_MS = 60 * 60 * 1000;
const COMMENT_INTERVAL_HOURS = 0.5;

/** Stable ids make seeding idempotent. */
export function getDemoId(name: string): string {
  return `00000000-0000-4000-8000-${hash('sha256', `community/${name}`).slice(0, 12)}`;
}

function createContribution({ author, text }: DemoText, ageHours: number) {
  const { role, language } = DEMO_AUTHORS[author];
  return {
    authorId: getDemoId(author),
    authorRole: role,
    body: text[language],
    language,
    createdAt: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
  };
}

async function seedPost(transaction: Database, post: DemoPost, postId: string): Promise<void> {
  const isInserted = await insertPost(transaction, {
    ...createContribution(post, post.ageHours),
    id: postId,
    topic: post.topic,
    likeCount: post.likedBy.length,
    commentCount: post.comments.length,
  });
  if (!isInserted) return;
  for (const author of post.likedBy)
    await transaction.insert(postLikes).values({ postId, userId: getDemoId(author) });
  for (const [index, comment] of post.comments.entries()) {
    const ageHours = post.ageHours - (index + 1) * COMMENT_INTERVAL_HOURS;
    await transaction.insert(comments).values({ ...createContribution(comment, ageHours), postId });
  }
}

async function seedContent(transaction: Database): Promise<void> {
  const authors = Object.entries(DEMO_AUTHORS).map(([name, profile]) => ({
    ...profile,
    id: getDemoId(name),
    authId: `${name}.community@example.com`,
  }));
  await transaction.insert(users).values(authors).onConflictDoNothing();
  for (const [index, post] of DEMO_POSTS.entries())
    await seedPost(transaction, post, getDemoId(`post/${index}`));
}

const demoTranslator: Translator = {
  async translateText(text, targetLanguage) {
    const demoText = DEMO_POSTS.flatMap(post => [post, ...post.comments]).find(candidate =>
      Object.values(candidate.text).includes(text)
    );
    if (!demoText) throw new Error('text must be a demo post or comment; set STEADYKIN_CHAT_URL');
    return demoText.text[targetLanguage];
  },
};

export async function startCommunityModule(): Promise<DevModule> {
  return { services: { translator: demoTranslator }, createFeature: () => ({ seedContent }) };
}
