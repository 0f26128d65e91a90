import type { Translations } from '@/domain/language';

import sources from '../../content/sources.json';

export interface Source {
  title: string;
  publisher: string;
  titles: Translations;
}

export const SOURCES: readonly Source[] = sources;
