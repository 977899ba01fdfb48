import { Circle, Svg } from 'react-native-svg';

import { useTheme } from '../../../theme';
import { ReaderShape, WavesShape } from './shapes';

export const ReaderIllustration = ({ isActive = false }) => {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={200}
      height={180}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={100} cy={86} r={84} fill={isActive ? colors.accentTint : colors.surfaceAlt} />
      <ReaderShape x={isActive ? 42 : 52} y={38} isOn={isActive} />
      {isActive ? <WavesShape x={158} y={64} /> : null}
    </Svg>
  );
};
