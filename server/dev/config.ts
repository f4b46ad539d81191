import { parseConfig, type Config } from '../src/config.js';
import type { DevSettings } from './settings.js';

export function createDevConfig(settings: DevSettings, smtpUrl: string): Config {
  const baseConfig = parseConfig({
    // parseConfig accepts plain HTTP on loopback only, so the LAN address is set below.
    PUBLIC_URL: 'http://localhost',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Palier <no-reply@example.org>',
    OPERATOR_NAME: 'Palier Demo',
    OPERATOR_EMAIL: 'operator@example.org',
    HOST: settings.host,
    PORT: String(settings.port),
    DATA_DIRECTORY: settings.dataDirectory,
    RATE_LIMIT_MULTIPLIER: settings.rateLimitMultiplier,
  });
  return {
    ...baseConfig,
    publicUrl: settings.apiUrl,
    // Expo Go cannot open palier:// links.
    appLinkBaseUrl: `${settings.expoGoUrl}/--/`,
    corsOrigins: settings.previewOrigins,
  };
}
