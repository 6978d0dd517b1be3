import { ApiError } from '../api-error';
import type { ServerContext } from '../context';

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
const MAX_PHOTO_PIXELS = 50_000_000;
const MAX_STORED_EDGE_PX = 1600;
const JPEG_QUALITY = 80;
const DATA_URI_PREFIX = /^data:[^,]{0,100};base64,/;
// Checked before decoding, so that no other decoder (SVG, TIFF) ever reads an upload.
const IMAGE_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|47494638|52494646.{8}57454250)/;

/** `maxBodyBytes` for a route whose JSON body holds one photo: base64 plus the other fields. */
export const MAX_PHOTO_REQUEST_BYTES = (MAX_PHOTO_BYTES * 4) / 3 + 256 * 1024;

function createInvalidPhotoError(): ApiError {
  return new ApiError(
    400,
    'invalid_photo',
    'photo must be a base64 data URI of a JPEG, PNG, GIF or WebP image'
  );
}

function throwInvalidPhotoError(): never {
  throw createInvalidPhotoError();
}

function decodeDataUri(dataUri: string): Buffer {
  const prefix = DATA_URI_PREFIX.exec(dataUri)?.[0];
  if (!prefix) throw createInvalidPhotoError();
  const bytes = Buffer.from(dataUri.slice(prefix.length), 'base64');
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new ApiError(
      413,
      'photo_too_large',
      `photo must be at most ${MAX_PHOTO_BYTES} bytes; received ${bytes.length}`
    );
  }
  if (!IMAGE_SIGNATURE.test(bytes.toString('hex', 0, 12))) throw createInvalidPhotoError();
  return bytes;
}

/** Returns the image as an upright, resized JPEG with no metadata. */
async function normalizePhoto(dataUri: string, maxEdgePx: number): Promise<Buffer> {
  const bytes = decodeDataUri(dataUri);
  // Loaded on first use, which keeps libvips out of an idle process.
  const { default: sharp } = await import('sharp');
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });

  const { width, height } = await image.metadata().catch(throwInvalidPhotoError);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      413,
      'photo_too_large',
      `photo must have at most ${MAX_PHOTO_PIXELS} pixels; received ${width} × ${height}`
    );
  }
  return image
    .autoOrient()
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwInvalidPhotoError);
}

/** Stores the normalized photo and returns its media key. */
export async function savePhoto(
  { media }: Pick<ServerContext, 'media'>,
  dataUri: string
): Promise<string> {
  return media.saveFile(await normalizePhoto(dataUri, MAX_STORED_EDGE_PX), 'jpg');
}

/** Returns the normalized photo as a data URI, to store inside its record. */
export async function createInlinePhoto(dataUri: string, maxEdgePx: number): Promise<string> {
  const jpeg = await normalizePhoto(dataUri, maxEdgePx);
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}
