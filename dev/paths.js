import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/**
 * Returns the path of the executable `name` in the server's virtual environment. Run it with
 * `cwd: SERVER_DIRECTORY`, because `poetry -C server install` writes relative shebangs.
 */
export function getServerExecutablePath(name) {
  const executablePath = path.join(SERVER_DIRECTORY, '.venv/bin', name);
  if (!existsSync(executablePath)) {
    throw new Error("The server's packages are not installed. Run: poetry -C server install");
  }
  return executablePath;
}
