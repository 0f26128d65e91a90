import { defineConfig, type Project } from '@playwright/test';

import { LANGUAGES, type Language } from '@/domain/language';

import { BASE_CONFIG } from '../support/base-config';

function createProject(name: string, language: Language, width: number, height: number, fontScale = 1): Project {
  return {
    name: `${name}-${language}`,
    metadata: { language, fontScale },
    use: { locale: language, viewport: { width, height } },
  };
}

export default defineConfig(BASE_CONFIG, {
  workers: '100%',
  projects: [
    ...LANGUAGES.map((language) => createProject('390', language, 390, 844)),
    ...LANGUAGES.map((language) => createProject('320', language, 320, 568)),
    createProject('tablet', 'en', 820, 1180),
    createProject('large-text', 'vi', 320, 568, 2),
    createProject('large-text', 'fil', 320, 568, 2),
  ],
});
