import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../theme';
import { Typography } from '../../widgets';

export const IssueRow = ({ issue }) => {
  const { t } = useTranslation('import');
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.titleLine}>
        <Typography variant="bodyStrong" style={styles.reason}>
          {t(`reasons.${issue.reason}`, { replace: issue })}
        </Typography>
        <Typography variant="captionStrong" color="textMuted">
          {t('row', { rowNumber: issue.rowNumber })}
        </Typography>
      </View>
      {issue.value ? (
        <View style={styles.value}>
          <Typography variant="caption" numberOfLines={2}>
            {issue.value}
          </Typography>
        </View>
      ) : null}
      <Typography variant="caption" color="textMuted">
        {t(`remedies.${issue.reason}`, { replace: issue })}
      </Typography>
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  row: { gap: 6, paddingHorizontal: 14, paddingVertical: 12 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  reason: { flex: 1 },
  value: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: colors.surfaceAlt,
  },
}));
