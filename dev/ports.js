import getPort from 'get-port';

// Each value is [environment variable, default port].
const PORT_SETTINGS = {
  api: ['API_PORT', 8000],
  lockSimulator: ['LOCK_SIMULATOR_PORT', 8001],
  mailSink: ['MAIL_SINK_PORT', 8025],
  smtp: ['MAIL_SINK_SMTP_PORT', 8026],
  metro: ['METRO_PORT', 8081],
  preview: ['PREVIEW_PORT', 8082],
};

export const ports = Object.fromEntries(
  Object.entries(PORT_SETTINGS).map(([name, [variableName, defaultPort]]) => [
    name,
    Number(process.env[variableName] ?? defaultPort),
  ]),
);

export async function checkPortsAreFree(portNames) {
  for (const name of portNames) {
    const port = ports[name];
    if ((await getPort({ port })) !== port) {
      const [variableName] = PORT_SETTINGS[name];
      throw new Error(`Port ${port} is in use. Stop its process, or set ${variableName}.`);
    }
  }
}
