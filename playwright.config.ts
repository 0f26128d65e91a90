import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from './e2e/support/base-config';

export default defineConfig(BASE_CONFIG, { testDir: 'e2e', testIgnore: ['**/screenshots/**', '**/bench/**'] });
