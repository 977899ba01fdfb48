import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { RADIUS, createStylesHook, useTheme } from '../../theme';

const WAVES_SIZE = 150;
const WAVES = [
  { radius: 34, opacity: 0.9 },
  { radius: 62, opacity: 0.36 },
  { radius: 90, opacity: 0.14 },
  { radius: 118, opacity: 0.06 },
];

/** The dark panel at the top of the page, with radio waves spreading from its corner. */
export const WavePanel = ({ children }) => {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.panel}>
      <View aria-hidden style={styles.waves}>
        <Svg width={WAVES_SIZE} height={WAVES_SIZE}>
          {WAVES.map(({ radius, opacity }) => (
            <Circle
              key={radius}
              cx={WAVES_SIZE}
              cy={0}
              r={radius}
              fill="none"
              stroke={colors.panelAccent}
              strokeOpacity={opacity}
              strokeWidth={8}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  panel: {
    gap: 8,
    padding: 20,
    borderRadius: RADIUS.CARD,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  waves: { position: 'absolute', top: 0, right: 0 },
}));
