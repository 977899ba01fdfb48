import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { useTheme } from '../../../theme';
import { GUIDE_SCENES } from './scenes';

/** Fills the width of its parent. */
export const GuideIllustration = ({ topicId }) => {
  const { colors } = useTheme();
  const { Scene, background } = GUIDE_SCENES[topicId];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors[background] }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-8 0 336 180"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Scene />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1.6 },
});
