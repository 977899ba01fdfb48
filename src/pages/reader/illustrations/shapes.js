import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../theme';

const WAVE_PATHS = ['M0 -12q7 12 0 24', 'M12 -21q12 21 0 42', 'M24 -30q17 30 0 60'];

export const getOutlineProps = colors => ({
  fill: colors.surface,
  stroke: colors.text,
  strokeWidth: 2.5,
});

/** Moves its children's origin to `x`, `y`. */
const Positioned = ({ x, y, scale = 1, angle = 0, children }) => (
  <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>{children}</G>
);

/** A handheld reader that points right. It is 104 by 100, and its antenna's centre is at y 26. */
export const ReaderShape = ({ isOn = true, ...position }) => {
  const { colors } = useTheme();
  return (
    <Positioned {...position}>
      <Path d="M48 38q1 13 10 16" stroke={colors.accent} strokeWidth={6} />
      <G {...getOutlineProps(colors)}>
        <Path d="M22 34h25l-9 56h-27z" />
        <Rect x={6} y={88} width={37} height={11} rx={5} fill={colors.surfaceAlt} />
        <Rect x={8} y={7} width={66} height={10} rx={3.5} fill={colors.text} />
        <Rect y={14} width={92} height={24} rx={9} />
        <Rect
          x={84}
          width={20}
          height={56}
          y={-2}
          rx={8}
          fill={isOn ? colors.accent : colors.border}
        />
      </G>
      <Path d="M24 57h11M22.5 66h11M21 75h11" stroke={colors.border} strokeWidth={3} />
      <Circle cx={15} cy={26} r={3.5} fill={isOn ? colors.matched : colors.border} />
      <Circle cx={27} cy={26} r={3.5} fill={isOn ? colors.extra : colors.border} />
      <Path d="M64.5 22.5a5 5 0 1 0 7 0M68 20v6" stroke={colors.text} strokeWidth={1.8} />
    </Positioned>
  );
};

/** Radio waves that spread to the right from the origin. */
export const WavesShape = ({ color = 'accent', ...position }) => {
  const { colors } = useTheme();
  return (
    <Positioned {...position}>
      {WAVE_PATHS.map((path, index) => (
        <Path
          key={path}
          d={path}
          stroke={colors[color]}
          strokeWidth={5}
          opacity={1 - index * 0.35}
        />
      ))}
    </Positioned>
  );
};

/** A hang tag, centred on the origin. */
export const TagShape = ({ color = 'matched', ...position }) => {
  const { colors } = useTheme();
  return (
    <Positioned {...position}>
      <Path
        d="M0 -10l6 6v13h-12v-13z"
        fill={colors[color]}
        stroke={colors[color]}
        strokeWidth={3}
      />
      <Circle cy={-3.5} r={2} fill={colors.surface} />
    </Positioned>
  );
};

/** A tick or a cross in a circle, centred on the origin. */
export const StatusShape = ({ isSuccess = false, ...position }) => {
  const { colors } = useTheme();
  return (
    <Positioned {...position}>
      <Circle r={10} fill={isSuccess ? colors.matched : colors.missing} />
      <Path
        d={isSuccess ? 'M-4.5 0l3 3.5 6-7' : 'M-3.5 -3.5l7 7M3.5 -3.5l-7 7'}
        stroke={colors.surface}
        strokeWidth={2.4}
      />
    </Positioned>
  );
};
