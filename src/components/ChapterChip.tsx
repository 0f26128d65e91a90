import { useChapterTitle } from '@/hooks/use-chapter-title';
import { getChapterColors } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';

import { AppText } from './AppText';
import { ChapterIcon } from './ChapterIcon';
import { ChipContainer } from './Chip';

export function ChapterChip({ chapterId }: { chapterId: number }) {
  const { tint } = getChapterColors(usePalette(), chapterId);
  const title = useChapterTitle(chapterId);
  return (
    <ChipContainer backgroundColor={tint}>
      <ChapterIcon chapterId={chapterId} size={16} />
      <AppText variant="marker">{title}</AppText>
    </ChipContainer>
  );
}
