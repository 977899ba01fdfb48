import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ROUTE } from '../../navigation/routes';
import { selectStockList } from '../../selectors/recordSelectors';
import { Button } from '../../widgets';
import { RefreshSheets, useListRefresh } from '../../widgets/lists';
import { useResultAccess } from './useResultAccess';

/** Refreshes the list, and then calls `onRecount`. */
const UpdateButton = ({ session, onRecount }) => {
  const { t } = useTranslation('results');
  const list = useSelector(state => selectStockList(state, session.listId));
  const refresh = useListRefresh(list);
  const isListNewer = list.snapshotId !== session.snapshotId;

  return (
    <>
      <Button
        isCompact
        variant="text"
        label={t('summary.update')}
        onPress={refresh.refreshList}
        style={styles.update}
      />
      <RefreshSheets
        list={list}
        refresh={refresh}
        onUpdated={onRecount}
        onContinue={isListNewer ? onRecount : null}
      />
    </>
  );
};

/** The two ways to settle a difference: a newer file or, for missing items, more scanning. */
export const RecountActions = ({ session }) => {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const { canRecount } = useResultAccess(session);
  const missingCount = session.counts.missing;
  if (!canRecount || missingCount + session.summary.surplusCount === 0) return null;

  const openRecount = request =>
    navigation.navigate(ROUTE.SCAN_SESSION, { sourceSessionIds: [session.id], ...request });

  return (
    <View style={styles.actions}>
      <UpdateButton session={session} onRecount={() => openRecount({ isUpdate: true })} />
      {missingCount > 0 ? (
        <Button
          isCompact
          variant="text"
          label={t('sessions:review.recount')}
          aria-label={t('summary.recount', { value: missingCount })}
          onPress={() => openRecount()}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  // The touch targets extend into the line above and the card's padding.
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 16,
    marginBottom: -12,
  },
  update: { flexShrink: 1 },
});
