import { once } from 'node:events';
import path from 'node:path';

import { execa } from 'execa';
import { renderUnicodeCompact } from 'uqr';

import logins from './accounts.json' with { type: 'json' };
import {
  createServerEnvironment,
  DEVELOPMENT_DATABASE_URL,
  getLoopbackUrl,
} from './backend/environment.js';
import { defineBackendServices, runDatabaseCommand } from './backend/processes.js';
import { defineExpoServices, getExpoGoUrl } from './expo.js';
import {
  BUILD_DIRECTORY,
  getServerExecutablePath,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './paths.js';
import { checkPortsAreFree, ports } from './ports.js';
import { startServices } from './services.js';

// By default the API and the bundler listen on the local network, so that a phone can connect.
const isLoopbackOnly = process.argv.includes('--localhost');
const apiHost = isLoopbackOnly ? '127.0.0.1' : '0.0.0.0';

const env = {
  ...createServerEnvironment({
    databaseUrl: DEVELOPMENT_DATABASE_URL,
    mediaDirectory: path.join(BUILD_DIRECTORY, 'media'),
    ports,
    timeZone: process.env.TIME_ZONE ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  }),
  // At INFO, the request log would scroll the addresses and logins out of view.
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'WARNING',
};

function formatRows(rows) {
  return rows.map(([label, value]) => `  ${label.padEnd(32)}${value}`).join('\n');
}

function printSummary(backendAddresses) {
  const expoGoUrl = getExpoGoUrl({ ports, isLoopbackOnly });
  const addresses = {
    'Browser preview': `http://localhost:${ports.preview}`,
    'Phone (Expo Go)': `${expoGoUrl}, or scan the QR code`,
    API: getLoopbackUrl(ports.api),
    ...backendAddresses,
  };
  const loginRows = logins.map(({ email, password, description }) => [
    email,
    `${password}  ${description}`,
  ]);
  console.log(`\n${renderUnicodeCompact(expoGoUrl)}`);
  console.log(`\nDoorfolio is running. Ctrl-C stops it.\n${formatRows(Object.entries(addresses))}`);
  console.log(`\nTest logins\n${formatRows(loginRows)}\n`);
}

async function runUntilStopped(backendDefinitions, backendAddresses) {
  const stopSignal = Promise.race(
    ['SIGHUP', 'SIGINT', 'SIGTERM'].map((name) => once(process, name)),
  );
  const services = startServices(
    [...backendDefinitions, ...defineExpoServices({ ports, isLoopbackOnly })],
    process.stdout,
  );

  async function superviseServices() {
    await services.waitUntilReady();
    printSummary(backendAddresses);
    await services.rejectOnFirstExit();
  }

  try {
    await Promise.race([stopSignal, superviseServices()]);
  } finally {
    await services.stopAll();
  }
}

async function startWithServer() {
  await checkPortsAreFree(Object.keys(ports));
  console.log(await runDatabaseCommand('prepare', env));

  const apiArgs = [`--host=${apiHost}`, '--reload'];
  await runUntilStopped(defineBackendServices({ env, ports, apiArgs }), {
    'Lock simulator': getLoopbackUrl(ports.lockSimulator),
    'Sent mail': `${getLoopbackUrl(ports.mailSink)}/messages`,
  });
}

async function startWithFakeApi() {
  await checkPortsAreFree(['api', 'metro', 'preview']);
  await runUntilStopped([
    {
      name: 'fake',
      file: process.execPath,
      args: ['dev/fakeApi/serve.js'],
      cwd: ROOT_DIRECTORY,
      env: { HOST: apiHost, PORT: String(ports.api) },
      readinessUrl: `${getLoopbackUrl(ports.api)}/health`,
    },
  ]);
}

async function resetDatabase() {
  console.log(await runDatabaseCommand('reset', env));
}

async function runOperationsCli(args) {
  // The process inherits the terminal, because delete-account reads a confirmation from stdin.
  const options = { cwd: SERVER_DIRECTORY, env, stdio: 'inherit', reject: false };
  const { exitCode = 1 } = await execa(getServerExecutablePath('doorfolio'), args, options);
  process.exitCode = exitCode;
}

const COMMANDS = {
  start: startWithServer,
  'start-fake': startWithFakeApi,
  reset: resetDatabase,
  doorfolio: runOperationsCli,
};

try {
  const [commandName, ...args] = process.argv.slice(2);
  await COMMANDS[commandName](args);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
