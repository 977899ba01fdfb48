import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeIssue } from '../../importer';
import { createStylesHook } from '../../theme';
import { Typography } from '../../widgets';

export const IssueRow = ({ issue }) => {
  const { t } = useTranslation('import');
  const styles = useStyles();
  const { reason, remedy } = describeIssue(issue, t);
  return (
    <View style={styles.row}>
      <View style={styles.titleLine}>
        <Typography variant="bodyStrong" style={styles.reason}>
          {reason}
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
        {remedy}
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
