import { normalizePhoto } from '../../platform/media/photos';

/** Returns a checked, resized JPEG without metadata, as a data URI to store inside its record. */
export async function createInlinePhoto(dataUri: string, maxEdgePx: number): Promise<string> {
  const jpeg = await normalizePhoto(dataUri, maxEdgePx);
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}
