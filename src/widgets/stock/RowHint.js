import { StyleSheet, View } from 'react-native';

import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';

/** A line of small text after an icon, such as those under a row's EPC. */
export const RowHint = ({ icon, color, variant = 'captionStrong', style, children }) => (
  <View style={[styles.hint, style]}>
    <Icon name={icon} size={15} color={color} />
    <Typography variant={variant} color={color} style={styles.text}>
      {children}
    </Typography>
  </View>
);

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 4 },
  text: { flexShrink: 1 },
});
