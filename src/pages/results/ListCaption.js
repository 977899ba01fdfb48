import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canHoldNote } from '../../domain/tagNotes';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Button, Typography } from '../../widgets';

/** The line above the rows: what they are, or how many are selected, and one action. */
export const ListCaption = ({ context, view, rows, selection, isEditable }) => {
  const { t } = useTranslation('results');
  const canSelect =
    isEditable && rows.length > 0 && !view.rollUpField && canHoldNote(view.category);

  const getAction = () => {
    if (!selection.isActive) return { label: t('notes.add'), onPress: selection.selectNone };
    if (rows.every(row => selection.epcs.has(row.epc))) {
      return { label: t('selection.none'), onPress: selection.selectNone };
    }
    return { label: t('selection.all'), onPress: () => selection.addRows(rows) };
  };

  return (
    <View style={styles.caption}>
      {selection.isActive ? (
        <Typography aria-live="polite" variant="captionStrong" style={styles.text}>
          {t('selection.count', { value: selection.epcs.size })}
        </Typography>
      ) : (
        <Typography variant="caption" color="textMuted" style={styles.text}>
          {t(`explanations.${view.rollUpField ? 'rollUp' : view.category}`, { context })}
        </Typography>
      )}
      {canSelect ? <Button isCompact variant="text" {...getAction()} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  // The action's touch target extends into the gaps above and below the line.
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -12,
    paddingHorizontal: 2,
  },
  text: { flex: 1, paddingVertical: 6 },
});
