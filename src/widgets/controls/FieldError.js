import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';

/** The error line under a form field. It renders nothing without a `message`. */
export const FieldError = ({ message }) => {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" size={15} color="missing" />
      <Typography variant="caption" color="missing" style={styles.message}>
        {message}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  message: { flex: 1 },
});
