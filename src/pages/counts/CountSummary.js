import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sumBy } from '../../domain/sumBy';
import { Card, Icon, ListRow, Typography } from '../../widgets';

/** How many rows get a count in the column `header`, and why the others stay as they are. */
export const CountSummary = ({ header, changeCount, zeroCount, unchangedGroups, isByLocation }) => {
  const { t } = useTranslation('counts');
  const unchangedCount = sumBy(unchangedGroups, group => group.rowCount);

  return (
    <Card hasRows>
      {changeCount > 0 ? (
        <ListRow
          leading={<Icon name="check-circle" color="matched" />}
          title={t('summary.changed', { count: changeCount })}
          style={styles.row}
          subtitle={t(isByLocation ? 'summary.byLocation' : 'summary.total', { header })}
        >
          {zeroCount > 0 ? (
            <Typography variant="captionStrong" color="missing">
              {t('summary.zeros', { count: zeroCount })}
            </Typography>
          ) : null}
        </ListRow>
      ) : (
        <ListRow
          leading={<Icon name="information" color="extra" />}
          title={t('summary.noChange')}
          subtitle={t('summary.noChangeHint')}
          style={styles.row}
        />
      )}
      {unchangedCount > 0 ? (
        <ListRow
          leading={<Icon name="minus-circle-outline" color="textMuted" />}
          title={t('summary.unchanged', { count: unchangedCount })}
          style={styles.row}
        >
          <View style={styles.reasons}>
            {unchangedGroups.map(({ reason, rowCount }) => (
              <Typography key={reason} variant="caption" color="textMuted">
                {t(`reasons.${reason}`, { count: rowCount })}
              </Typography>
            ))}
          </View>
        </ListRow>
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: 14 },
  reasons: { gap: 4, marginTop: 2 },
});
