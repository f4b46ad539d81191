import { omitBy } from 'es-toolkit';
import path from 'node:path';
import { z } from 'zod';

export const DEFAULT_DATA_DIRECTORY = 'data';

export interface Config {
  host: string;
  port: number;
  /** The origin that mails and shared links point to, without a trailing slash. */
  publicUrl: string;
  /** The prefix of the links that open the app. */
  appLinkBaseUrl: string;
  /** Where invited neighbors download the app. */
  iosAppUrl?: string;
  androidAppUrl?: string;
  /** Identify the builds that may open the https links of publicUrl. */
  iosAppId?: string;
  androidPackage?: string;
  androidCertFingerprints?: string[];
  corsOrigins: string[];
  /** Express's "trust proxy" setting: a hop count, or a list of addresses or subnet names. */
  trustProxy: number | string;
  dataDirectory: string;
  smtpUrl: string;
  mailFrom: string;
  operatorName: string;
  operatorEmail: string;
  rateLimitMultiplier: number;
}

export function isLoopbackUrl(url: string): boolean {
  return ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);
}

const fingerprintListSchema = z
  .string()
  .transform((list) => list.split(',').map((fingerprint) => fingerprint.trim().toUpperCase()))
  .pipe(
    z.array(
      z
        .string()
        .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be a SHA-256 fingerprint with colons'),
    ),
  );

const environmentSchema = z.object({
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine((url) => url.startsWith('https:') || isLoopbackUrl(url), {
      error: 'must use https unless its host is a loopback address',
    }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  OPERATOR_NAME: z.string().min(1),
  OPERATOR_EMAIL: z.email(),
  IOS_APP_URL: z.httpUrl().optional(),
  ANDROID_APP_URL: z.httpUrl().optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be <team id>.<bundle id>')
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be an application id')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: fingerprintListSchema.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATA_DIRECTORY: z.string().default(DEFAULT_DATA_DIRECTORY),
  TRUST_PROXY: z.union([z.coerce.number().int().min(0), z.string()]).default(0),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
});

/** Throws an error that names each missing or invalid variable of environment. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  // An empty value counts as unset; an empty HOST would otherwise bind every interface.
  const variables = omitBy(environment, (value) => value === '');
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) throw new Error(`Invalid environment:\n${z.prettifyError(error)}`);
  return {
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
    appLinkBaseUrl: 'palier://',
    iosAppUrl: data.IOS_APP_URL,
    androidAppUrl: data.ANDROID_APP_URL,
    iosAppId: data.IOS_APP_ID,
    androidPackage: data.ANDROID_PACKAGE,
    androidCertFingerprints: data.ANDROID_CERT_FINGERPRINTS,
    corsOrigins: [],
    trustProxy: data.TRUST_PROXY,
    dataDirectory: path.resolve(data.DATA_DIRECTORY),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    operatorName: data.OPERATOR_NAME,
    operatorEmail: data.OPERATOR_EMAIL,
    rateLimitMultiplier: data.RATE_LIMIT_MULTIPLIER,
  };
}
