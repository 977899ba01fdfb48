import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useIsNarrowScreen } from '../../hooks';
import { useTheme } from '../../theme';

const ROWS = [
  { y: 52, width: 54, isFound: true },
  { y: 78, width: 38, isFound: true },
  { y: 104, width: 54, isFound: true },
  { y: 130, width: 38, isFound: false },
];

const WAVES = [
  { path: 'M150 71q8 15 0 30', opacity: 1 },
  { path: 'M164 60q15 26 0 52', opacity: 0.6 },
  { path: 'M178 48q22 38 0 76', opacity: 0.3 },
];

/** A checklist that answers a reader. */
export const StockListIllustration = () => {
  const { colors } = useTheme();
  const scale = useIsNarrowScreen() ? 0.7 : 1;

  return (
    <Svg
      aria-hidden
      width={200 * scale}
      height={180 * scale}
      viewBox="0 0 200 180"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={100} cy={86} r={84} fill={colors.accentTint} />
      <Rect
        x={32}
        y={26}
        width={104}
        height={124}
        rx={12}
        fill={colors.surface}
        stroke={colors.border}
        strokeWidth={2}
      />
      {ROWS.map(({ y, width, isFound }) => (
        <G key={y}>
          <Circle cx={52} cy={y} r={7.5} fill={isFound ? colors.matched : colors.border} />
          <Path d={`M48.5 ${y}l2.5 2.5 4.5-5`} stroke={colors.surface} strokeWidth={2} />
          <Rect x={66} y={y - 4} width={width} height={8} rx={4} fill={colors.surfaceAlt} />
        </G>
      ))}
      {WAVES.map(({ path, opacity }) => (
        <Path key={path} d={path} stroke={colors.accent} strokeWidth={6} opacity={opacity} />
      ))}
    </Svg>
  );
};
