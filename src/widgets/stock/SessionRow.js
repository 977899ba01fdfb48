import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getFoundPercent } from '../../domain/classification';
import { countsProducts } from '../../domain/tagEncoding';
import { useFormatters, useIsNarrowScreen, useListName } from '../../hooks';
import { Icon } from '../display/Icon';
import { ProgressRing } from '../display/ProgressRing';
import { Typography } from '../display/Typography';
import { ListRow } from '../layout/ListRow';

/** A surplus is as much a difference from a barcode list as a shortfall is. */
const getOutcome = session => {
  const { missing, extra } = session.counts;
  if (missing > 0) return { key: 'missingCount', color: 'missing', value: missing };
  if (extra > 0 && countsProducts(session))
    return { key: 'extraCount', color: 'extra', value: extra };
  return { key: 'allFound', color: 'matched' };
};

/** A finished session: its share found, list, date, label and missing count. */
export const SessionRow = ({ session, children, ...rowProps }) => {
  const { t } = useTranslation();
  const { formatAuditLabel, formatDateTime } = useFormatters();
  const { sourceSessions } = session;
  const listName = useListName(session);
  const titleKey = sourceSessions.length === 1 ? 'recountTitle' : 'combinedTitle';
  const percent = getFoundPercent(session.counts);
  const isComplete = session.counts.missing === 0;
  const { key, color, value } = getOutcome(session);
  const isNarrowScreen = useIsNarrowScreen();

  const outcome = (
    <Typography
      variant="captionStrong"
      color={color}
      style={isNarrowScreen ? null : styles.trailingOutcome}
    >
      {t(`session.${key}`, { value })}
    </Typography>
  );

  return (
    <ListRow
      leading={
        <ProgressRing percent={percent} size={44} strokeWidth={4}>
          {isComplete ? (
            <Icon name="check" color="matched" />
          ) : (
            <Typography variant="label" size={11} allowFontScaling={false}>
              {t('percent', { value: percent })}
            </Typography>
          )}
        </ProgressRing>
      }
      title={sourceSessions.length === 0 ? listName : t(`sessions:${titleKey}`, { listName })}
      subtitle={`${formatDateTime(session.finishedAt)} · ${formatAuditLabel(session.filter)}`}
      trailing={isNarrowScreen ? null : outcome}
      {...rowProps}
    >
      {children ?? (isNarrowScreen ? outcome : null)}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  trailingOutcome: { maxWidth: '28%', textAlign: 'right' },
});
