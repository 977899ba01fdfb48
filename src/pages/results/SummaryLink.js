import { StyleSheet } from 'react-native';

import { Icon, Touchable, Typography } from '../../widgets';

/** One pressable line under the headline of Results. */
export const SummaryLink = ({ icon, color, label, onPress }) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.link}>
    <Icon name={icon} size={18} color={color} />
    <Typography variant="captionStrong" color={color} style={styles.label}>
      {label}
    </Typography>
    <Icon name="chevron-right" size={18} color="textMuted" />
  </Touchable>
);

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  label: { flex: 1 },
});
