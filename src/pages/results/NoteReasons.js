import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NOTE_REASON } from '../../domain/records';
import { listNoteReasons } from '../../domain/tagNotes';
import { Button, Card, Icon, IconTile, ItemSummary, ListRow, Typography } from '../../widgets';
import { NOTE_ICONS } from '../../widgets/results';

/** The reasons that `rows` can be given. `onChoose` receives a reason, or `null` for none. */
export const NoteReasons = ({ rows, isSaving, onChoose }) => {
  const { t } = useTranslation('results');
  const [{ category }] = rows;

  const renderTrailing = reason => {
    if (rows.every(row => row.note?.reason === reason)) return <Icon name="check" color="accent" />;
    return reason === NOTE_REASON.OTHER ? <Icon name="chevron-right" color="textMuted" /> : null;
  };

  return (
    <>
      {rows.length === 1 ? (
        <View style={styles.item}>
          <ItemSummary item={rows[0]} />
        </View>
      ) : null}
      <Card hasRows>
        {listNoteReasons(category).map(reason => (
          <ListRow
            key={reason}
            leading={<IconTile name={NOTE_ICONS[reason]} tone="warning" size={36} />}
            title={t(`notes.reasons.${reason}`)}
            trailing={renderTrailing(reason)}
            isDisabled={isSaving}
            onPress={() => onChoose(reason)}
          />
        ))}
      </Card>
      <Typography variant="caption" color="textMuted">
        {t(`notes.lifetimes.${category}`)}
      </Typography>
      {rows.some(row => row.note) ? (
        <Button
          variant="secondary"
          label={t('notes.remove', { count: rows.length })}
          isDisabled={isSaving}
          onPress={() => onChoose(null)}
        />
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  item: { flexDirection: 'row' },
});
