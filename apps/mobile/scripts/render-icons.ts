// Renders the icon and splash images from assets/logo.svg. See docs/phone-builds.md.
import { readFileSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { MOBILE_DIRECTORY } from './paths';

const ICON_SIZE_PX = 1024;
const BRAND_COLOR = '#006B7A';
/** Keeps the mark inside the 66 dp safe zone of a 108 dp adaptive icon. */
const ADAPTIVE_ICON_VIEW_BOX = '-224 -224 1472 1472';
const NOTIFICATION_ICON_VIEW_BOX = '140 140 744 744';
const NOTIFICATION_ICON_SIZES_PX = { mdpi: 24, hdpi: 36, xhdpi: 48, xxhdpi: 72, xxxhdpi: 96 };

const logoSvg = readFileSync(path.join(MOBILE_DIRECTORY, 'assets/logo.svg'), 'utf8');

function renderSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx);
}

/** Returns the logo without its background, framed by `viewBox`. */
function createMarkSvg(viewBox: string): string {
  return logoSvg
    .replace(/<rect id="background"[^>]*>/, '')
    .replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`);
}

function convertToWhite(svg: string): string {
  return svg.replace(/#[0-9A-F]{6}/g, '#FFFFFF');
}

async function writePng(image: Sharp, relativePath: string): Promise<void> {
  const outputPath = path.join(MOBILE_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function renderIcons(): Promise<void> {
  // The App Store rejects an icon with an alpha channel.
  await writePng(
    renderSvg(logoSvg, ICON_SIZE_PX).flatten({ background: BRAND_COLOR }),
    'assets/icon.png'
  );
  await writePng(renderSvg(logoSvg, ICON_SIZE_PX), 'assets/splash-icon.png');

  const adaptiveIconSvg = createMarkSvg(ADAPTIVE_ICON_VIEW_BOX);
  await writePng(renderSvg(adaptiveIconSvg, ICON_SIZE_PX), 'assets/adaptive-icon.png');
  await writePng(
    renderSvg(convertToWhite(adaptiveIconSvg), ICON_SIZE_PX),
    'assets/monochrome-icon.png'
  );

  const notificationIconSvg = convertToWhite(createMarkSvg(NOTIFICATION_ICON_VIEW_BOX));
  for (const [density, sizePx] of Object.entries(NOTIFICATION_ICON_SIZES_PX)) {
    const relativePath = `android/app/src/main/res/drawable-${density}/ic_notification.png`;
    await writePng(renderSvg(notificationIconSvg, sizePx), relativePath);
  }
}

void renderIcons();
