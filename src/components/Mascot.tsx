import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { MASCOT_COLORS as COLORS } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';

export type MascotPose = 'greeting' | 'idle' | 'success' | 'thinking';

const LOWERED_WING = 'M46 108C27 116 20 142 27 162c5-1 8-4 10-8 2 4 6 6 11 6 7-16 8-36-2-52z';
const RAISED_WING = 'M50 140C24 138 6 116 6 88c6 0 11 3 14 7 0-5 2-9 6-12 6 14 16 24 28 30z';
const FACE =
  'M100 94c-8-14-46-14-46 14 0 16 12 22 20 24-8 6-11 16-9 30 8 11 20 17 35 17s27-6 35-17c2-14-1-24-9-30 8-2 20-8 20-24 0-28-38-28-46-14z';
const SPARKLES =
  'M20 32Q20 46 34 46Q20 46 20 60Q20 46 6 46Q20 46 20 32zM180 25Q180 36 191 36Q180 36 180 47Q180 36 169 36Q180 36 180 25zM166 7Q166 14 173 14Q166 14 166 21Q166 14 159 14Q166 14 166 7z';

const MAX_WINDOW_HEIGHT_RATIO = 0.18;

export function Mascot({ pose, size }: { pose: MascotPose; size: number }) {
  const symbolColor = usePalette().tones.info.text;
  const sideLength = Math.min(size, useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO);
  return (
    <Svg aria-hidden width={sideLength} height={sideLength} viewBox="0 0 200 200">
      <G fill="none" stroke={COLORS.outline} strokeWidth={5} strokeLinejoin="round" strokeLinecap="round">
        <Path d="M64 192c0-12 6-16 14-16s14 4 14 16zM108 192c0-12 6-16 14-16s14 4 14 16z" fill={COLORS.beak} />
        <Path d={pose === 'success' ? RAISED_WING : LOWERED_WING} fill={COLORS.wing} />
        <Path
          d={pose === 'success' || pose === 'greeting' ? RAISED_WING : LOWERED_WING}
          fill={COLORS.wing}
          transform="translate(200 0) scale(-1 1)"
        />
        <Path d="M100 50c38 0 61 26 61 68 0 40-24 64-61 64s-61-24-61-64c0-42 23-68 61-68z" fill={COLORS.body} />
        <Path d={FACE} fill={COLORS.face} stroke="none" />
        <Path d="M82 150l5 6 5-6M108 150l5 6 5-6M95 163l5 6 5-6" stroke={COLORS.feather} strokeWidth={3.5} />
        <Path d="M61 120h6M133 120h6" stroke={COLORS.cheek} strokeWidth={9} />
        <Eye pose={pose} centerX={76} />
        <Eye pose={pose} centerX={124} />
        <Path d="M88 115c4-8 20-8 24 0-1 9-7 16-12 19-5-3-11-10-12-19z" fill={COLORS.beak} strokeWidth={4} />
        <Path d="M42 74c0-36 24-58 58-58s58 22 58 58z" fill={COLORS.helmet} />
        <Path d="M56 56c3-12 10-21 20-26" stroke={COLORS.helmetHighlight} strokeWidth={6} />
        <Path d="M94.5 30h11v10h10v11h-10v10h-11V51h-10V40h10z" fill={COLORS.cross} stroke="none" />
        <Rect x={30} y={68} width={140} height={15} rx={7.5} fill={COLORS.brim} />
        {pose === 'success' && <Path d={SPARKLES} fill={COLORS.helmet} stroke="none" />}
        {pose === 'idle' && <Path d="M162 34h12l-12 14h12M178 10h16l-16 18h16" stroke={symbolColor} strokeWidth={4} />}
        {pose === 'thinking' && (
          <Path d="M170 26c0-15 22-15 22 0 0 9-11 8-11 18m0 11v.5" stroke={symbolColor} strokeWidth={6} />
        )}
      </G>
    </Svg>
  );
}

function Eye({ pose, centerX }: { pose: MascotPose; centerX: number }) {
  if (pose === 'idle') return <Path d={`M${centerX - 9} 106q9 10 18 0`} />;
  if (pose === 'success') return <Path d={`M${centerX - 9} 106q9-14 18 0`} />;
  const [pupilX, pupilY] = pose === 'thinking' ? [centerX + 5, 102] : [centerX, 104];
  return (
    <>
      <Ellipse cx={pupilX} cy={pupilY} rx={8.5} ry={10.5} fill={COLORS.outline} stroke="none" />
      <Circle cx={pupilX + 3} cy={pupilY - 4} r={3.2} fill={COLORS.eyeHighlight} stroke="none" />
    </>
  );
}
