import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORY } from '../../domain/classification';
import { isWholeFile } from '../../domain/filter';
import { getTextContext } from '../../domain/tagEncoding';
import { canHoldNote } from '../../domain/tagNotes';
import { useIsNarrowScreen } from '../../hooks';
import { ROLL_UP_FIELDS } from '../../queries/rollUps';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Button, IconButton, Typography } from '../../widgets';
import { useResultAccess } from './useResultAccess';
import { VIEW_MODE } from './useResultView';

const getExplanationKey = ({ mode, category }, filter) => {
  if (mode === VIEW_MODE.TAG) return category;
  if (mode === VIEW_MODE.REMOVED && !isWholeFile(filter)) return 'removedFromFilter';
  return ROLL_UP_FIELDS.includes(mode) ? 'rollUp' : mode;
};

/** Shows the present order, and switches to the other. */
const SortButton = ({ isSortedByValue, onChangeView }) => {
  const { t } = useTranslation('results');
  const label = t(isSortedByValue ? 'sort.byStockCode' : 'sort.byValue');
  const buttonProps = {
    icon: 'swap-vertical',
    onPress: () => onChangeView({ isSortedByValue: !isSortedByValue }),
  };

  return useIsNarrowScreen() ? (
    <IconButton size={20} color="accent" label={label} {...buttonProps} />
  ) : (
    <Button
      isCompact
      variant="text"
      label={t(isSortedByValue ? 'sort.value' : 'sort.stockCode')}
      aria-label={label}
      {...buttonProps}
    />
  );
};

/** The line above the rows: what they are, or how many are selected, their order and one action. */
export const ListCaption = ({ session, view, rows, selection, hasValues, onChangeView }) => {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const { isEditable, canContinue } = useResultAccess(session);
  const { category } = view;
  const isTagView = view.mode === VIEW_MODE.TAG;
  const canSort = hasValues && isTagView && category === CATEGORY.MISSING && !selection.isActive;

  const getAction = () => {
    if (!isTagView) return null;
    if (canContinue) {
      return {
        label: t('summary.continue'),
        onPress: () => navigation.setParams({ isReadOnly: false }),
      };
    }
    if (!isEditable || rows.length === 0 || !canHoldNote(category)) return null;
    if (!selection.isActive) return { label: t('notes.add'), onPress: selection.selectNone };
    if (rows.every(row => selection.epcs.has(row.epc))) {
      return { label: t('selection.none'), onPress: selection.selectNone };
    }
    return { label: t('selection.all'), onPress: () => selection.addRows(rows) };
  };
  const action = getAction();

  return (
    <View style={styles.caption}>
      {selection.isActive ? (
        <Typography aria-live="polite" variant="captionStrong" style={styles.text}>
          {t('selection.count', { value: selection.epcs.size })}
        </Typography>
      ) : (
        <Typography variant="caption" color="textMuted" style={styles.text}>
          {t(`explanations.${getExplanationKey(view, session.filter)}`, {
            context: getTextContext(session),
          })}
        </Typography>
      )}
      {canSort ? (
        <SortButton isSortedByValue={view.isSortedByValue} onChangeView={onChangeView} />
      ) : null}
      {action ? <Button isCompact variant="text" {...action} style={styles.action} /> : null}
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
  action: { maxWidth: '50%' },
  text: { flex: 1, paddingVertical: 6 },
});
