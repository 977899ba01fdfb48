import { StyleSheet } from 'react-native';

import { isWholeFile } from '../../domain/filter';
import { useFormatters } from '../../hooks';
import { RowHint } from './RowHint';

/** The label of a filtered check in full, for which a page header has no room. */
export const AuditLabel = ({ filter }) => {
  const { formatAuditLabel } = useFormatters();
  if (isWholeFile(filter)) return null;

  return (
    <RowHint icon="filter-outline" color="textMuted" style={styles.label}>
      {formatAuditLabel(filter)}
    </RowHint>
  );
};

const styles = StyleSheet.create({
  label: { marginTop: 0, marginBottom: -4 },
});
