import manifest from '../../package.json';

export const SERVER_VERSION = manifest.version;
