import { networkInterfaces } from 'node:os';

import { getLoopbackUrl } from './backend/environment.js';
import { PREVIEW_DIRECTORY, ROOT_DIRECTORY } from './paths.js';

// By default the Expo CLI calls Expo's servers and downloads DevTools, which fails without internet.
export const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  ...process.env,
};

/** Returns the definitions, for `startServices`, of the bundlers for the preview and for phones. */
export function defineExpoServices({ ports, isLoopbackOnly }) {
  return [
    {
      name: 'preview',
      file: 'expo',
      args: ['start', `--port=${ports.preview}`, '--localhost'],
      cwd: PREVIEW_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: getLoopbackUrl(ports.api) },
      readinessUrl: `http://localhost:${ports.preview}/status`,
    },
    {
      name: 'expo',
      file: 'expo',
      args: ['start', `--port=${ports.metro}`, isLoopbackOnly ? '--localhost' : '--lan'],
      cwd: ROOT_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEVELOPMENT_API_PORT: String(ports.api) },
      readinessUrl: `http://localhost:${ports.metro}/status`,
    },
  ];
}

function findLanAddress() {
  const interfaces = Object.values(networkInterfaces()).flat();
  return interfaces.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** Returns the URL that opens the app in Expo Go. */
export function getExpoGoUrl({ ports, isLoopbackOnly }) {
  const lanAddress = isLoopbackOnly ? undefined : findLanAddress();
  return `exp://${lanAddress ?? '127.0.0.1'}:${ports.metro}`;
}
