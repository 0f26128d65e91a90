import createIconSet from '@expo/vector-icons/createIconSet';

import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';

import glyphMap from '../../assets/fonts/icon-glyphs.json';

export type IconName = keyof typeof glyphMap;

const IconSet = createIconSet(glyphMap, 'Icons', require('../../assets/fonts/Icons.ttf'));

export const ICON_FONT_ASSET = IconSet.font;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

export function Icon({ name, size = 22, tone = 'muted', color }: IconProps) {
  const { tones } = usePalette();
  return <IconSet aria-hidden name={name} size={size} color={color ?? tones[tone].text} />;
}
