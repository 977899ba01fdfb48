import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { useEasedValue, useIsShortScreen } from '../../../hooks';
import { useTheme } from '../../../theme';

const WIDTH = 300;
const HEIGHT = 232;
const CENTER = WIDTH / 2;
const OUTER_RADIUS = 143;
const TICK_COUNT = 41;
const MAJOR_TICK_INTERVAL = 5;
const ARC_DEGREES = 240;
// From the accent's orange to the matched green.
const HUE_RANGE = { START: 20, END: 160 };

const TICKS = Array.from({ length: TICK_COUNT }, (_, index) => {
  const fraction = index / (TICK_COUNT - 1);
  const angle = ((fraction - 0.5) * ARC_DEGREES * Math.PI) / 180;
  const innerRadius = OUTER_RADIUS - (index % MAJOR_TICK_INTERVAL === 0 ? 32 : 23);
  const hue = Math.round(HUE_RANGE.START + fraction * (HUE_RANGE.END - HUE_RANGE.START));
  return {
    color: `hsl(${hue}, 78%, 61%)`,
    x1: CENTER + innerRadius * Math.sin(angle),
    y1: CENTER - innerRadius * Math.cos(angle),
    x2: CENTER + OUTER_RADIUS * Math.sin(angle),
    y2: CENTER - OUTER_RADIUS * Math.cos(angle),
  };
});

const Ticks = memo(({ litCount, litColor, trackColor }) => (
  <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
    {TICKS.map(({ color, ...endpoints }, index) => (
      <Line
        key={color}
        {...endpoints}
        stroke={index < litCount ? (litColor ?? color) : trackColor}
        strokeWidth={7}
        strokeLinecap="round"
      />
    ))}
  </Svg>
));

/**
 * An arc of ticks on the panel, lit up to `percent`, with `children` at its centre.
 *
 * @param {{ percent: number, color?: string }} props `color` replaces the gradient with a token.
 */
export const SignalMeter = ({ percent, color, children }) => {
  const { colors } = useTheme();
  const litCount = Math.round((useEasedValue(percent) * TICK_COUNT) / 100);
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.frame, isShortScreen && styles.smallFrame]}>
      <View style={styles.meter}>
        <Ticks litCount={litCount} litColor={colors[color]} trackColor={colors.panelTrack} />
        <View style={styles.center}>{children}</View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '92%', maxWidth: WIDTH },
  smallFrame: { maxWidth: WIDTH * 0.56 },
  meter: { width: '100%', aspectRatio: WIDTH / HEIGHT },
  center: {
    position: 'absolute',
    top: '29%',
    bottom: 0,
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
