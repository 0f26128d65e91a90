export type Tone =
  'plain' | 'muted' | 'primary' | 'primaryDark' | 'accent' | 'destructive' | 'success' | 'danger' | 'warning' | 'info';

interface ToneColors {
  fill: string;
  border: string;
  edge: string;
  text: string;
}

export interface Palette {
  isDark: boolean;
  background: string;
  surface: string;
  border: string;
  inputBorder: string;
  scrim: string;
  chartPass: string;
  chartFail: string;
  trueMark: string;
  falseMark: string;
  tones: Record<Tone, ToneColors>;
  /** Indexed by chapter ID minus 1. */
  chapters: readonly string[];
}

const SOLID_TONES = {
  primary: { fill: '#12843B', border: '#12843B', edge: '#0A5A27', text: '#FFFFFF' },
  primaryDark: { fill: '#0A5A27', border: '#0A5A27', edge: '#0A5A27', text: '#FFFFFF' },
  accent: { fill: '#FFC61A', border: '#FFC61A', edge: '#C99400', text: '#1C2420' },
  destructive: { fill: '#C62F28', border: '#C62F28', edge: '#8C1D18', text: '#FFFFFF' },
};

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: '#F6F7F4',
  surface: '#FFFFFF',
  border: '#E1E5E0',
  inputBorder: '#8A958E',
  scrim: '#0A0F0C99',
  chartPass: '#12843B',
  chartFail: '#F2AE00',
  trueMark: '#0B6FC2',
  falseMark: '#C8500A',
  tones: {
    ...SOLID_TONES,
    plain: { fill: '#FFFFFF', border: '#E1E5E0', edge: '#CBD1CA', text: '#1C2420' },
    muted: { fill: '#EAEDE9', border: '#E1E5E0', edge: '#CBD1CA', text: '#56615B' },
    success: { fill: '#E2F6E6', border: '#55B874', edge: '#55B874', text: '#0E7032' },
    danger: { fill: '#FDE7E5', border: '#E8837C', edge: '#E8837C', text: '#B3261E' },
    warning: { fill: '#FFF1D6', border: '#E9B24C', edge: '#E9B24C', text: '#8A5200' },
    info: { fill: '#E0F0FD', border: '#66ADE8', edge: '#66ADE8', text: '#0A62AD' },
  },
  chapters: ['#12843B', '#B26A00', '#0B6FC2', '#C8500A', '#0A8080', '#6D48C4', '#C2317A', '#3F57C9', '#8A5630'],
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  background: '#121815',
  surface: '#1C2420',
  border: '#303B35',
  inputBorder: '#6B7971',
  scrim: '#000000B3',
  chartPass: '#3FBF6B',
  chartFail: '#F2AE00',
  trueMark: '#6DB6F5',
  falseMark: '#FF9A5C',
  tones: {
    ...SOLID_TONES,
    plain: { fill: '#1C2420', border: '#303B35', edge: '#3E4B44', text: '#F0F4F1' },
    muted: { fill: '#28322D', border: '#303B35', edge: '#3E4B44', text: '#A5B1AA' },
    success: { fill: '#173624', border: '#2E7D4A', edge: '#2E7D4A', text: '#63D98A' },
    danger: { fill: '#3D1D1B', border: '#96423C', edge: '#96423C', text: '#FF9D96' },
    warning: { fill: '#392B10', border: '#8A6720', edge: '#8A6720', text: '#FFC661' },
    info: { fill: '#142C42', border: '#346C9C', edge: '#346C9C', text: '#86C4FA' },
  },
  chapters: ['#63D98A', '#F2B04A', '#6DB6F5', '#FF9A5C', '#4CCFCF', '#B49CF5', '#F58ABD', '#94A6FA', '#D6A278'],
};

export const MASCOT_COLORS = {
  outline: '#33261C',
  wing: '#8A5630',
  body: '#B37542',
  face: '#FFF3DF',
  feather: '#DDB485',
  cheek: '#FFAE94',
  beak: '#FF9F1C',
  helmet: '#FFC61A',
  helmetHighlight: '#FFE9A3',
  brim: '#F2AE00',
  cross: '#12843B',
  eyeHighlight: '#FFFFFF',
};

export function getChapterColors(palette: Palette, chapterId: number): { solid: string; track: string; tint: string } {
  const solid = palette.chapters[chapterId - 1] ?? palette.tones.muted.text;
  return { solid, track: `${solid}33`, tint: `${solid}1A` };
}
