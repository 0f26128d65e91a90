import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Completion } from '@/domain/statistics';
import { getChapterColors } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';

import { ChapterIcon } from './ChapterIcon';

const RING = { cx: 50, cy: 50, r: 45, strokeWidth: 10 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface ProgressRingProps {
  chapterId: number;
  completion: Completion;
  size: number;
}

export function ProgressRing({ chapterId, completion: { completedCount, totalCount }, size }: ProgressRingProps) {
  const { solid, track, tint } = getChapterColors(usePalette(), chapterId);
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle {...RING} fill={tint} stroke={track} />
        {completedCount > 0 && (
          <Circle
            {...RING}
            fill="none"
            stroke={solid}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * completedCount) / totalCount, CIRCUMFERENCE]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <ChapterIcon chapterId={chapterId} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } });
