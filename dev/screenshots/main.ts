import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';
import { runEntryPoint } from '@steadykin/server/src/platform/process';
import { startPreviewSession } from './preview-session';
import { loadScenes } from './scene';
import { VARIANTS, type Variant } from './variants';

const SETTLE_DELAY_MS = 300;

// React Native for Web drops these two props, so they are read from the element's React ancestors.
const GET_MAX_FONT_SCALE = `node => {
  const fiberKey = Object.keys(node).find(key => key.startsWith('__reactFiber'));
  for (let fiber = node[fiberKey]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}`;

/** A browser has no system font scale, so each text element is scaled in place, up to its own limit. */
async function scaleText(page: Page, scale: number): Promise<void> {
  await page.evaluate(`[...document.querySelectorAll('[dir=auto], [style*=font-size], input, textarea')]
    .filter(node => !node.closest('svg'))
    .map(node => [node, getComputedStyle(node)])
    .map(([node, style]) => [node, parseFloat(style.fontSize), parseFloat(style.lineHeight), Math.min(${scale}, (${GET_MAX_FONT_SCALE})(node))])
    .forEach(([node, fontSize, lineHeight, scale]) => Object.assign(node.style, { fontSize: fontSize * scale + 'px', lineHeight: lineHeight * scale + 'px' }))`);
}

// Usage: npm run screenshots -- [SCENE_FILE…] [--variant dark,arabic] [--match PATTERN]
await runEntryPoint(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      variant: { type: 'string', default: 'light' },
      match: { type: 'string', default: '' },
    },
  });
  const scenes = await loadScenes(positionals.length > 0 ? positionals : undefined);
  const variants = Object.entries<Variant>(VARIANTS).filter(
    ([name]) => values.variant === 'all' || values.variant.split(',').includes(name)
  );
  const session = await startPreviewSession();
  let errorCount = 0;
  try {
    for (const [variantName, variant] of variants) {
      for (const scene of scenes.filter(({ name }) => new RegExp(values.match).test(name))) {
        if (variant.apiFault && scene.interact) continue;
        const { page, errors } = await session.openScene(scene, variant);
        // A phone has no hover state.
        await page.mouse.move(0, 0);
        await page.waitForTimeout(SETTLE_DELAY_MS);
        if (variant.textScale) await scaleText(page, variant.textScale);
        const path = `screenshots/${variantName}/${scene.name}.png`;
        await page.screenshot({ path });
        console.log([path, ...errors.map(error => `  ${error.slice(0, 600)}`)].join('\n'));
        errorCount += errors.length;
      }
    }
  } finally {
    await session.close();
  }
  process.exit(errorCount > 0 ? 1 : 0);
});
