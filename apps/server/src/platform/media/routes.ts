import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { ApiError } from '../api-error';
import type { MediaStore } from './store';

/** Serves files, with range requests, to holders of a signed URL. */
export function createMediaRoutes(media: MediaStore): Hono {
  return new Hono().get(
    '/media/:key',
    async (http, next) => {
      const { expires, signature = '' } = http.req.query();
      if (!media.isSignatureValid(http.req.param('key'), Number(expires), signature)) {
        throw new ApiError(403, 'forbidden', 'signature is invalid or expired');
      }
      http.header('Cache-Control', 'private, max-age=3600');
      await next();
    },
    serveStatic({ root: media.directory, rewriteRequestPath: path => path.replace('/media', '') })
  );
}
