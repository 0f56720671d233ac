import { execa } from 'execa';
import pWaitFor from 'p-wait-for';

const READINESS_POLLING = { interval: 200, timeout: 180_000 };

function spawnService({ name, file, args, cwd, env }, output) {
  function* writePrefixedLine(line) {
    output.write(`[${name}] ${line}\n`);
  }

  return execa(file, args, {
    cwd,
    env,
    preferLocal: true,
    stdio: ['ignore', writePrefixedLine, writePrefixedLine],
    buffer: false,
    reject: false,
  });
}

function isReady({ readinessUrl }) {
  return fetch(readinessUrl).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts one process per definition and writes their output, prefixed by name, to `output`. */
export function startServices(definitions, output) {
  const subprocesses = definitions.map((definition) => spawnService(definition, output));
  const pollingController = new AbortController();

  async function rejectOnFirstExit() {
    const { command, exitCode } = await Promise.race(subprocesses);
    throw new Error(`Stopped with exitCode=${exitCode}: ${command}`);
  }

  function waitUntilReady() {
    const options = { ...READINESS_POLLING, signal: pollingController.signal };
    const polls = definitions.map((definition) => pWaitFor(() => isReady(definition), options));
    return Promise.race([Promise.all(polls), rejectOnFirstExit()]);
  }

  async function stopAll() {
    pollingController.abort();
    subprocesses.forEach((subprocess) => subprocess.kill());
    await Promise.all(subprocesses);
  }

  return { rejectOnFirstExit, waitUntilReady, stopAll };
}
