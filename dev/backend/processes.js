import { execa } from 'execa';

import { getServerExecutablePath, SERVER_DIRECTORY } from '../paths.js';
import { getLoopbackUrl } from './environment.js';

/** Runs an executable of the server's virtual environment to completion and returns its stdout. */
export async function runServerCommand([name, ...args], env) {
  const result = await execa(getServerExecutablePath(name), args, {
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
  const common = { file: getServerExecutablePath('python'), cwd: SERVER_DIRECTORY, env };

  return [
    {
      ...common,
      name: 'api',
      args: ['-m', 'doorfolio.server', `--port=${ports.api}`, ...apiArgs],
      readinessUrl: `${getLoopbackUrl(ports.api)}/health`,
    },
    {
      ...common,
      name: 'locks',
      args: [
        '-m',
        'uvicorn',
        '--factory',
        'dev.lock_simulator:create_app',
        `--port=${ports.lockSimulator}`,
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
