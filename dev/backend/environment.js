export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://localhost/doorfolio_dev';

export function getLoopbackUrl(port) {
  return `http://127.0.0.1:${port}`;
}

/** Returns the settings of a server that uses the lock simulator and the mail sink. */
export function createServerEnvironment({ databaseUrl, mediaDirectory, ports, timeZone }) {
  return {
    CORS_ORIGINS: `${getLoopbackUrl(ports.preview)},http://localhost:${ports.preview}`,
    DATABASE_URL: databaseUrl,
    JWT_SECRET: 'doorfolio-development-only-jwt-secret',
    LOCK_SERVICE_TOKEN: 'doorfolio-development-only-lock-token',
    LOCK_SERVICE_URL: getLoopbackUrl(ports.lockSimulator),
    MAIL_FROM: 'Doorfolio <no-reply@doorfolio.example>',
    MEDIA_DIRECTORY: mediaDirectory,
    OPERATIONS_EMAIL: 'operations@doorfolio.example',
    OPERATIONS_PHONE: '+358 9 12345678',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
    SMTP_STARTTLS: 'false',
    TIME_ZONE: timeZone,
  };
}
