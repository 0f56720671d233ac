import { randomUUID } from 'node:crypto';
import { createWriteStream, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';

import express from 'express';
import getPort from 'get-port';

import {
  createServerEnvironment,
  DEVELOPMENT_DATABASE_URL,
  getLoopbackUrl,
} from '../../dev/backend/environment.js';
import {
  defineBackendServices,
  runDatabaseCommand,
  runServerCommand,
} from '../../dev/backend/processes.js';
import { exportPreview } from '../../dev/exportPreview.js';
import { BUILD_DIRECTORY } from '../../dev/paths.js';
import { startServices } from '../../dev/services.js';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'e2e');
const LOG_PATH = path.join(OUTPUT_DIRECTORY, 'backend.log');

async function findFreePorts() {
  return {
    api: await getPort(),
    lockSimulator: await getPort(),
    mailSink: await getPort(),
    preview: await getPort(),
    smtp: await getPort(),
  };
}

function createTemporaryEnvironment(ports) {
  const runName = `doorfolio_e2e_${randomUUID().slice(0, 8)}`;
  const databaseUrl = new URL(DEVELOPMENT_DATABASE_URL);
  databaseUrl.pathname = runName;
  return {
    ...createServerEnvironment({
      databaseUrl: databaseUrl.href,
      mediaDirectory: path.join(OUTPUT_DIRECTORY, runName),
      ports,
      timeZone: process.env.E2E_TIME_ZONE,
    }),
    // Every test signs in from the same address.
    AUTH_REQUESTS_PER_MINUTE: '10000',
    DATABASE_POOL_SIZE: '3',
  };
}

async function startBackend(ports, cleanup) {
  const env = createTemporaryEnvironment(ports);

  mkdirSync(env.MEDIA_DIRECTORY, { recursive: true });
  cleanup.defer(() => rmSync(env.MEDIA_DIRECTORY, { recursive: true, force: true }));

  cleanup.defer(() => runDatabaseCommand('drop', env));
  await runDatabaseCommand('prepare', env);

  const definitions = defineBackendServices({ env, ports, apiArgs: ['--workers=2'] });
  const services = startServices(definitions, createWriteStream(LOG_PATH));
  cleanup.defer(services.stopAll);

  const keyOutput = await runServerCommand(['doorfolio', 'create-api-key', 'e2e'], env);
  await services.waitUntilReady().catch((error) => {
    throw new Error(`The backend did not start. Its output is in ${LOG_PATH}`, { cause: error });
  });
  return { operationsKey: keyOutput.split('\n').at(-1) };
}

export default async function startTestEnvironment() {
  const cleanup = new AsyncDisposableStack();
  try {
    const previewDirectory = await exportPreview();
    const ports = await findFreePorts();
    cleanup.use(express().use(express.static(previewDirectory)).listen(ports.preview, '127.0.0.1'));
    const { operationsKey } = await startBackend(ports, cleanup);
    const identityDirectory = mkdtempSync(path.join(OUTPUT_DIRECTORY, 'identities-'));
    cleanup.defer(() => rmSync(identityDirectory, { recursive: true, force: true }));

    Object.assign(process.env, {
      E2E_API_URL: getLoopbackUrl(ports.api),
      E2E_IDENTITY_DIRECTORY: identityDirectory,
      E2E_LOCK_SIMULATOR_URL: getLoopbackUrl(ports.lockSimulator),
      E2E_MAIL_SINK_URL: getLoopbackUrl(ports.mailSink),
      E2E_OPERATIONS_KEY: operationsKey,
      E2E_PREVIEW_URL: getLoopbackUrl(ports.preview),
    });
  } catch (error) {
    await cleanup.disposeAsync();
    throw error;
  }
  return () => cleanup.disposeAsync();
}
