import { defineConfig } from '@playwright/test';
import type { SceneOptions } from './e2e/scenes/open-scene';
import testConfig from './playwright.config';

/** Writes screenshots/<project>-<color scheme>/<scene>.png. */
export default defineConfig<SceneOptions>({
  ...testConfig,
  testMatch: '*.screenshots.ts',
  use: { ...testConfig.use, colorScheme: 'dark' },
  projects: [
    { name: 'standard', metadata: { colorSchemes: ['dark', 'light'] } },
    {
      name: 'large-text',
      metadata: { colorSchemes: ['dark'] },
      use: { viewport: { width: 320, height: 568 }, preferences: { language: 'de', textScale: 2 } },
    },
    {
      name: 'high-contrast',
      grep: / (sign-in|feed|chat|settings|members)$/,
      metadata: { colorSchemes: ['dark', 'light'] },
      use: { preferences: { isHighContrast: true } },
    },
  ],
});
