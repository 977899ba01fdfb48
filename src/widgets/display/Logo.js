import Svg, { Path, Rect } from 'react-native-svg';

import { THEMES } from '../../theme';

const STROKES = 'M18 19v26M26.5 18q2.5 14 0 28M34.5 17q5.5 15 0 30M42.5 16q9 16 0 32M11 41L54 23';

// The logo matches the launcher icon in both colour schemes.
const { accent, onAccent } = THEMES.light.colors;

export const Logo = ({ size = 64 }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
    <Rect width={64} height={64} rx={15} fill={accent} />
    <Path d={STROKES} stroke={onAccent} strokeWidth={3.6} strokeLinecap="round" fill="none" />
  </Svg>
);
