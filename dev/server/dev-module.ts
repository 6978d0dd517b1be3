import type { Environment } from '@steadykin/server/src/platform/config';
import type { ServerContext } from '@steadykin/server/src/platform/context';
import type { ServerFeature } from '@steadykin/server/src/platform/feature';
import type { ServerServices } from '@steadykin/server/src/platform/services';

/** The fakes and demo data that one area of the product adds to the development server. */
export interface DevModule {
  environment?: Environment;
  services?: Partial<ServerServices>;
  /** Put routes of fakes in `pages` under /dev, and demo data in `seedContent`. */
  createFeature?(context: ServerContext): ServerFeature;
  close?(): Promise<void>;
}
