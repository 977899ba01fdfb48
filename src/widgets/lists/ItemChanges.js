import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AMOUNT_FIELD_NAMES } from '../../domain/fields';
import { useFormatters } from '../../hooks';
import { describeIssue, findItemIssue } from '../../importer';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Typography } from '../display/Typography';
import { Card } from '../layout/Card';
import { ItemSummary } from '../stock/ItemSummary';

const COLORS_BY_KIND = { added: 'matched', removed: 'missing', changed: 'extra' };
const KINDS_BY_IMPORTANCE = ['removed', 'added', 'changed'];
const MAX_ROW_COUNT = 30;

const ChangeRow = ({ item, previousItem, fields = [], issue, units, previousUnits, isProduct }) => {
  const { t } = useTranslation('lists');
  const { formatAmount } = useFormatters();
  const formatField = (field, value, amountUnits) => {
    if (value === null) return t('common:filter.noValue');
    return AMOUNT_FIELD_NAMES.includes(field) ? formatAmount(value, amountUnits[field]) : value;
  };

  return (
    <View style={styles.row}>
      <ItemSummary
        item={isProduct ? { ...item, gtin: item.epc } : item}
        detail={isProduct ? item.location : null}
      >
        {fields.map(field => (
          <Typography key={field} variant="caption" color="extra" numberOfLines={3}>
            {t('update.fieldChange', {
              field: t(`import:fields.${field}`),
              previousValue: formatField(field, previousItem[field], previousUnits),
              value: formatField(field, item[field], units),
            })}
          </Typography>
        ))}
        {issue ? (
          <Typography variant="caption" color="missing">
            {t('import:summary.firstIssue', {
              rowNumber: issue.rowNumber,
              reason: describeIssue(issue, t).reason,
            })}
          </Typography>
        ) : null}
      </ItemSummary>
    </View>
  );
};

/**
 * The counts of an `ItemDiff` as tabs, above the first items of the selected kind. An item that goes
 * because its row is among `skippedRows` has the reason.
 */
export const ItemChanges = ({ diff, skippedRows, units, previousUnits, isBarcodeList }) => {
  const { t } = useTranslation('lists');
  const { formatNumber } = useFormatters();
  const [kind, setKind] = useState(KINDS_BY_IMPORTANCE.find(name => diff[name].length > 0));

  if (!kind) return <Typography variant="bodyStrong">{t('update.sameItems')}</Typography>;

  const tabs = Object.entries(COLORS_BY_KIND).map(([value, color]) => ({
    value,
    label: t(`update.${value}`),
    accessibilityLabel: `${t(`update.${value}`)}: ${formatNumber(diff[value].length)}`,
    header: (
      <Typography variant="heading" color={color}>
        {formatNumber(diff[value].length)}
      </Typography>
    ),
  }));
  const describeChange = {
    added: item => ({ item }),
    removed: item => ({ item, issue: findItemIssue(skippedRows, item) }),
    changed: change => change,
  }[kind];
  const changes = diff[kind].slice(0, MAX_ROW_COUNT).map(describeChange);
  const hiddenCount = diff[kind].length - changes.length;

  return (
    <>
      <SegmentedControl label={t('update.title')} options={tabs} value={kind} onChange={setKind} />
      <Card hasRows>
        {changes.map((change, index) => (
          <ChangeRow
            // eslint-disable-next-line react/no-array-index-key -- The rows of a product can be equal.
            key={index}
            {...change}
            isProduct={isBarcodeList}
            units={units}
            previousUnits={previousUnits}
          />
        ))}
        {changes.length === 0 || hiddenCount > 0 ? (
          <View style={styles.row}>
            <Typography color="textMuted">
              {hiddenCount > 0 ? t('update.more', { hiddenCount }) : t('update.none')}
            </Typography>
          </View>
        ) : null}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 14, paddingVertical: 10 },
});
