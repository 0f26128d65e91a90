import { getChapterColors } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';

const CHAPTER_ICONS: readonly IconName[] = [
  'shield-plus',
  'hard-hat',
  'ladder',
  'excavator',
  'broom',
  'scale-balance',
  'hand-wave',
  'crane',
  'wall',
];

export function ChapterIcon({ chapterId, size = 20 }: { chapterId: number; size?: number }) {
  const { solid } = getChapterColors(usePalette(), chapterId);
  return <Icon name={CHAPTER_ICONS[chapterId - 1] ?? 'book-open-variant'} size={size} color={solid} />;
}
