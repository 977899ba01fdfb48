import { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../theme';
import { getOutlineProps, ReaderShape, StatusShape, TagShape, WavesShape } from './shapes';

const TRAY_TAG_OFFSETS = [18, 42, 66];

const TrayShape = ({ x, readCount }) => {
  const { colors } = useTheme();
  return (
    <G>
      <Path d={`M${x} 146h84l-8 16h-68z`} {...getOutlineProps(colors)} />
      {TRAY_TAG_OFFSETS.map((offset, index) => (
        <TagShape
          key={offset}
          x={x + offset}
          y={131}
          color={index < readCount ? 'matched' : 'textMuted'}
        />
      ))}
    </G>
  );
};

export const LocationsScene = () => {
  const { colors } = useTheme();
  return (
    <G>
      <TrayShape x={14} readCount={3} />
      <StatusShape isSuccess x={56} y={94} scale={1.3} />
      <TrayShape x={118} readCount={2} />
      <ReaderShape x={178} y={10} scale={0.68} angle={90} />
      <WavesShape x={160} y={88} scale={0.62} angle={90} />
      <TrayShape x={222} readCount={0} />
      <Path d="M200 52q56 -4 64 50m-10-8l10 8 7-11" stroke={colors.accent} strokeWidth={3.5} />
    </G>
  );
};

export const UnknownTagsScene = () => {
  const { colors } = useTheme();
  return (
    <G>
      <Rect x={26} y={30} width={92} height={120} rx={10} {...getOutlineProps(colors)} />
      <Path d="M44 54h56M44 114h56M44 132h36" stroke={colors.border} strokeWidth={6} />
      <Rect x={36} y={72} width={72} height={24} rx={6} fill={colors.accentTint} />
      <Path d="M48 84h34" stroke={colors.accent} strokeWidth={6} />
      <Path d="M132 84h38m-8-8l8 8-8 8" stroke={colors.text} strokeWidth={3.5} />
      <Path d="M184 84l20-26h88q8 0 8 8v36q0 8-8 8h-88z" {...getOutlineProps(colors)} />
      {[208, 222, 236].map(x => (
        <Rect
          key={x}
          x={x}
          y={77}
          width={8}
          height={14}
          rx={4}
          stroke={colors.unknown}
          strokeWidth={2.5}
        />
      ))}
      <Path d="M254 84h34" stroke={colors.accent} strokeWidth={6} />
      <StatusShape isSuccess x={246} y={136} scale={1.3} />
    </G>
  );
};
