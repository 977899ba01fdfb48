import { View } from 'react-native';

import { useEasedValue } from '../../hooks';
import { RADIUS, createStylesHook } from '../../theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

/** An on/off switch in the app's colours, with a full-size touch target. */
export const Toggle = ({ label, isOn, onChange, isDisabled = false }) => {
  const styles = useStyles();
  const translateX = useEasedValue(isOn ? THUMB_TRAVEL : 0);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={[styles.thumb, isOn && styles.activeThumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.PILL,
    borderWidth: 2,
    borderColor: colors.textMuted,
    backgroundColor: colors.surfaceAlt,
  },
  activeTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.PILL, backgroundColor: colors.textMuted },
  activeThumb: { backgroundColor: colors.onAccent },
}));
