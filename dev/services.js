import { execa } from 'execa';
import pWaitFor from 'p-wait-for';

const READINESS_POLLING = { interval: 200, timeout: 180_000 };

function spawnService({ name, file, args, cwd, env }, output) {
  const subprocess = execa(file, args, {
    cwd,
    env,
    preferLocal: true,
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
  });

  async function forwardOutputUntilExit() {
    for await (const line of subprocess.iterable({ from: 'all' })) {
      output.write(`[${name}] ${line}\n`);
    }
    const { exitCode } = await subprocess;
    return { name, exitCode };
  }

  return { subprocess, exit: forwardOutputUntilExit() };
}

function isReady({ readinessUrl }) {
  return fetch(readinessUrl).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts one process per definition and writes their output, prefixed by name, to `output`. */
export function startServices(definitions, output) {
  const services = definitions.map((definition) => spawnService(definition, output));
  const exits = services.map(({ exit }) => exit);
  const pollingController = new AbortController();

  async function rejectOnFirstExit() {
    const { name, exitCode } = await Promise.race(exits);
    throw new Error(`The service name=${name} stopped with exitCode=${exitCode}.`);
  }

  function waitUntilReady() {
    const options = { ...READINESS_POLLING, signal: pollingController.signal };
    const polls = definitions.map((definition) => pWaitFor(() => isReady(definition), options));
    return Promise.race([Promise.all(polls), rejectOnFirstExit()]);
  }

  async function stopAll() {
    pollingController.abort();
    services.forEach(({ subprocess }) => subprocess.kill());
    await Promise.all(exits);
  }

  return { rejectOnFirstExit, waitUntilReady, stopAll };
}
