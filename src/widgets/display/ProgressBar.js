import { StyleSheet, View } from 'react-native';

import { RADIUS, useTheme } from '../../theme';

/** A bar that is filled to `fraction`, from 0 to 1. `label` names it for screen readers. */
export const ProgressBar = ({ fraction, label, color = 'accent', trackColor = 'border' }) => {
  const { colors } = useTheme();
  const percent = Math.floor(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: RADIUS.PILL,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: RADIUS.PILL },
});
