import path from 'node:path';
import { z } from 'zod';
import { ALL_INTERFACES_ADDRESS, findLanAddress, LOOPBACK_ADDRESS } from './network.js';

const portSchema = z.coerce.number().int().min(1).max(65_535);

const environmentSchema = z.object({
  HOST: z.ipv4().default(ALL_INTERFACES_ADDRESS),
  PORT: portSchema.default(3000),
  INBOX_PORT: portSchema.default(3001),
  PREVIEW_PORT: portSchema.default(8081),
  DATA_DIRECTORY: z
    .string()
    .min(1)
    .default(path.join(import.meta.dirname, 'data')),
  RATE_LIMIT_MULTIPLIER: z.string().optional(),
});

/** Every variable of environment is optional. Throws an error that names each invalid one. */
export function parseDevSettings(environment: NodeJS.ProcessEnv) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`Invalid environment:\n${z.prettifyError(error)}`);

  const publicHost = data.HOST === ALL_INTERFACES_ADDRESS ? findLanAddress() : data.HOST;
  const previewHosts = new Set(['localhost', LOOPBACK_ADDRESS, publicHost]);
  return {
    host: data.HOST,
    port: data.PORT,
    inboxPort: data.INBOX_PORT,
    dataDirectory: data.DATA_DIRECTORY,
    rateLimitMultiplier: data.RATE_LIMIT_MULTIPLIER,
    apiUrl: `http://${publicHost}:${data.PORT}`,
    inboxUrl: `http://${LOOPBACK_ADDRESS}:${data.INBOX_PORT}`,
    expoGoUrl: `exp://${publicHost}:${data.PREVIEW_PORT}`,
    previewUrl: `http://localhost:${data.PREVIEW_PORT}`,
    previewOrigins: [...previewHosts].map((host) => `http://${host}:${data.PREVIEW_PORT}`),
  };
}

export type DevSettings = ReturnType<typeof parseDevSettings>;
