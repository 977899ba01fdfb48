import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useEasedValue } from '../../hooks';
import { useTheme } from '../../theme';

/** A ring that is filled clockwise to `percent`, around `children`. */
export const ProgressRing = ({
  percent,
  size,
  strokeWidth,
  color = 'matched',
  trackColor = 'surfaceAlt',
  children,
}) => {
  const { colors } = useTheme();
  const easedPercent = useEasedValue(percent);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  // The two round caps add `strokeWidth` to the arc, and must not close it below 100%.
  const maxArcLength = easedPercent < 100 ? circumference - strokeWidth : circumference;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          {easedPercent > 0 ? (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[(maxArcLength * easedPercent) / 100, circumference]}
            />
          ) : null}
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
