import type { Page } from '@steadykin/domain';
import type { Video } from '@steadykin/domain/videos';
import type { Scene, SceneTools } from '../scene';

const RESUME_POSITION_SEC = 26;

async function findVideo({ api }: SceneTools, isMatch: (video: Video, index: number) => boolean) {
  const { data } = await api.get<Page<Video>>('/videos?category=communication');
  const video = data.items.find(isMatch);
  if (!video) throw new Error('No starter lesson in category communication matches');
  return video;
}

async function startFirstVideo(tools: SceneTools): Promise<string> {
  const { id } = await findVideo(tools, video => !video.locked);
  await tools.api.put(`/videos/${id}/progress`, { positionSec: RESUME_POSITION_SEC });
  return `videos/${id}`;
}

export const scenes: Scene[] = [
  {
    name: 'videos-hub',
    user: {},
    async path(tools) {
      await startFirstVideo(tools);
      const { id, durationSec } = await findVideo(tools, (_video, index) => index === 1);
      await tools.api.put(`/videos/${id}/progress`, { positionSec: durationSec });
      return 'videos';
    },
  },
  {
    name: 'videos-player',
    user: {},
    path: startFirstVideo,
    // Fails unless Chromium decodes the file and plays on from the saved position.
    async interact({ page, pressControl }) {
      await pressControl('videos:player.play');
      await page.waitForFunction(
        `(video => video.videoWidth > 0 && video.currentTime > ${RESUME_POSITION_SEC + 1})(document.querySelector('video'))`,
        undefined,
        { timeout: 20_000 }
      );
      await pressControl('videos:player.pause');
    },
  },
  {
    name: 'videos-full-screen',
    user: {},
    path: startFirstVideo,
    // Fails unless a drag moves the video near its end or, right to left, near its start.
    async interact({ page, pressControl }) {
      await pressControl('videos:player.enterFullScreen');
      const seekBar = page.getByRole('slider');
      await seekBar.hover();
      const box = await seekBar.boundingBox();
      if (!box) throw new Error('The seek bar is not visible');
      await page.mouse.down();
      await page.mouse.move(box.x + 0.85 * box.width, box.y + box.height / 2, { steps: 5 });
      await page.mouse.up();
      await page.waitForFunction(
        `(video => Math.abs(video.currentTime / video.duration - 0.5) > 0.3)(document.querySelector('video'))`
      );
    },
  },
  {
    name: 'videos-full-screen-playing',
    user: {},
    path: startFirstVideo,
    async interact({ pressControl }) {
      await pressControl('videos:player.enterFullScreen');
      await pressControl('videos:player.play');
    },
  },
  {
    name: 'videos-player-failed',
    user: {},
    async path(tools) {
      await tools.page.route(/\.mp4/, route => route.fulfill({ status: 404 }));
      return startFirstVideo(tools);
    },
    interact: ({ page, getText }) =>
      page.getByText(getText('videos:failedWithTranscript')).waitFor(),
  },
  {
    name: 'videos-locked',
    user: {},
    path: async tools => `videos/${(await findVideo(tools, video => video.locked)).id}`,
  },
];
