import { StyleSheet, View } from 'react-native';

import { useMaxLabelFontScale } from '../../hooks';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Typography } from '../display/Typography';

/** The heading above a card. `children` are its actions, usually one compact text button. */
export const SectionHeader = ({ title, children }) => {
  const maxFontScale = useMaxLabelFontScale();

  return (
    <View style={styles.header}>
      <Typography
        role="heading"
        aria-level={2}
        variant="heading"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.title}
      >
        {title}
      </Typography>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  // The touch target of an action extends into the gaps above and below the header.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -6,
    marginBottom: -12,
  },
  title: { flex: 1 },
});
