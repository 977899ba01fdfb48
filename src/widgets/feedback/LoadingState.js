import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';
import { ProgressBar } from '../display/ProgressBar';
import { Typography } from '../display/Typography';

/**
 * A native spinner, which keeps moving while the JavaScript thread is blocked, and a bar once
 * `progress` (0 to 1) is known.
 */
export const LoadingState = ({ message, progress = null }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = message ?? t('loading');

  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Typography aria-live="polite" color="textMuted" align="center">
        {label}
      </Typography>
      <View style={styles.bar}>
        {progress === null ? null : <ProgressBar fraction={progress} label={label} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 16 },
  bar: { width: 220, minHeight: 6 },
});
