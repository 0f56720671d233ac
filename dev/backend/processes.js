import { existsSync } from 'node:fs';
import path from 'node:path';

import { execa } from 'execa';

import { SERVER_DIRECTORY } from '../paths.js';
import { getLoopbackUrl } from './environment.js';

function getExecutablePath(name) {
  const executablePath = path.join(SERVER_DIRECTORY, '.venv/bin', name);
  if (!existsSync(executablePath)) {
    throw new Error("The server's packages are not installed. Run: poetry -C server install");
  }
  return executablePath;
}

/** Runs an executable of the server's virtual environment to completion and returns its stdout. */
export async function runServerCommand([name, ...args], env) {
  const result = await execa(getExecutablePath(name), args, {
    cwd: SERVER_DIRECTORY,
    env,
    reject: false,
  });
  if (result.failed) throw new Error(result.stderr || result.message);
  return result.stdout;
}

/** @param {'prepare' | 'reset' | 'drop'} action */
export function runDatabaseCommand(action, env) {
  return runServerCommand(['python', '-m', 'dev.database', action], env);
}

/** Returns the definitions, for `startServices`, of the API, the lock simulator and the mail sink. */
export function defineBackendServices({ env, ports, apiArgs }) {
  const common = { file: getExecutablePath('python'), cwd: SERVER_DIRECTORY, env };
  const getUvicornArgs = (factory, port) => [
    '-m',
    'uvicorn',
    '--factory',
    factory,
    `--port=${port}`,
  ];

  return [
    {
      ...common,
      name: 'api',
      args: [
        ...getUvicornArgs('doorfolio.main:create_app', ports.api),
        '--ws-per-message-deflate=false',
        '--ws-max-size=4096',
        ...apiArgs,
      ],
      readinessUrl: `${getLoopbackUrl(ports.api)}/health`,
    },
    {
      ...common,
      name: 'locks',
      args: [
        ...getUvicornArgs('dev.lock_simulator:create_app', ports.lockSimulator),
        '--log-level=warning',
      ],
      readinessUrl: `${getLoopbackUrl(ports.lockSimulator)}/health`,
    },
    {
      ...common,
      name: 'mail',
      args: ['-m', 'dev.mail_sink', `--smtp-port=${ports.smtp}`, `--http-port=${ports.mailSink}`],
      readinessUrl: `${getLoopbackUrl(ports.mailSink)}/messages`,
    },
  ];
}
