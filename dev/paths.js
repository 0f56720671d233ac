import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
