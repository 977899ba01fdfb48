import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isProductRow } from '../../domain/products';
import { NOTE_REASON } from '../../domain/records';
import { getNotedCount, listNoteReasons } from '../../domain/tagNotes';
import { Button, Card, Icon, IconTile, ItemSummary, ListRow, Typography } from '../../widgets';
import { NOTE_ICONS } from '../../widgets/results';
import { parseUnitCount, UnitCountField } from './UnitCountField';

/**
 * The reasons that `rows` can be given. `onChoose` receives `{ reason, unitCount }`, whose reason is
 * `null` for no note. Several products are noted with all of their missing units.
 */
export const NoteReasons = ({ rows, isSaving, onChoose }) => {
  const { t } = useTranslation('results');
  const [firstRow] = rows;
  const { category, qty } = firstRow;
  const [unitText, setUnitText] = useState(String(getNotedCount(firstRow) || qty));
  const isProduct = isProductRow(firstRow);
  const hasUnitField = isProduct && rows.length === 1 && qty > 1;
  const unitCount = hasUnitField ? parseUnitCount(unitText, qty) : undefined;

  const renderTrailing = reason => {
    if (rows.every(row => row.note?.reason === reason)) return <Icon name="check" color="accent" />;
    return reason === NOTE_REASON.OTHER ? <Icon name="chevron-right" color="textMuted" /> : null;
  };

  return (
    <>
      {rows.length === 1 ? (
        <View style={styles.item}>
          <ItemSummary item={firstRow} />
        </View>
      ) : null}
      {hasUnitField ? (
        <UnitCountField text={unitText} maxCount={qty} onChangeText={setUnitText} />
      ) : null}
      <Card hasRows>
        {listNoteReasons(category).map(reason => (
          <ListRow
            key={reason}
            leading={<IconTile name={NOTE_ICONS[reason]} tone="warning" size={36} />}
            title={t(`notes.reasons.${reason}`)}
            trailing={renderTrailing(reason)}
            isDisabled={isSaving || unitCount === null}
            onPress={() => onChoose({ reason, unitCount })}
          />
        ))}
      </Card>
      <Typography variant="caption" color="textMuted">
        {t(`notes.lifetimes.${isProduct ? 'product' : category}`)}
      </Typography>
      {rows.some(row => row.note) ? (
        <Button
          variant="secondary"
          label={t('notes.remove', { count: rows.length })}
          isDisabled={isSaving}
          onPress={() => onChoose({ reason: null })}
        />
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  item: { flexDirection: 'row' },
});
