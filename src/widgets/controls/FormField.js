import { StyleSheet, View } from 'react-native';

import { Typography } from '../display/Typography';
import { FieldError } from './FieldError';

/** Puts a label above a control, and its error or hint below it. */
export const FormField = ({ label, hint, error, style, children }) => (
  <View style={[styles.field, style]}>
    <Typography variant="captionStrong">{label}</Typography>
    {children}
    <FieldError message={error} />
    {hint && !error ? (
      <Typography variant="caption" color="textMuted">
        {hint}
      </Typography>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 6 },
});
