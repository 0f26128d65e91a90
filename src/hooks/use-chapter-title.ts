import { getChapter } from '@/content/catalog';
import { selectTranslation } from '@/domain/language';
import { useLanguage } from '@/i18n/LanguageProvider';

export function useChapterTitle(chapterId: number): string {
  return selectTranslation(getChapter(chapterId).titles, useLanguage()).text;
}
