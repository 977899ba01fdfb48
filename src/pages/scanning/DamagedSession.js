import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useDisclosure, useScanSnapshot, useServices, useToast } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { selectStockList } from '../../selectors/recordSelectors';
import { Button, EmptyState } from '../../widgets';
import { DiscardSessionSheet } from '../../widgets/scanning';
import { ScanStatusPage } from './ScanStatusPage';

const getListStatus = (list, session) => {
  if (!list) return 'deleted';
  return list.snapshotId === session.snapshotId ? 'damaged' : 'refreshed';
};

/** Offers the ways on for the open session, whose items are damaged and have no other copy. */
export const DamagedSession = ({ onUseCurrentItems }) => {
  const { t } = useTranslation('scanning');
  const { scanner } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const discardSheet = useDisclosure();
  const session = useScanSnapshot(snapshot => snapshot.session);
  const list = useSelector(state => selectStockList(state, session?.listId));

  if (!session) return <ScanStatusPage />;

  const listStatus = getListStatus(list, session);
  const openList = () => navigation.popTo(ROUTE.LIST_DETAIL, { listId: list.id });
  const discardSession = async () => {
    await scanner.discardSession(session.id);
    showToast(t('discard.done'));
    navigation.goBack();
  };

  const actions = (
    <View style={styles.actions}>
      {listStatus === 'refreshed' ? (
        <Button icon="play" label={t('damagedItems.continue')} onPress={onUseCurrentItems} />
      ) : null}
      {listStatus === 'damaged' ? (
        <Button label={t('actions.openList')} onPress={openList} />
      ) : null}
      <Button variant="secondary" label={t('discard.open')} onPress={discardSheet.open} />
    </View>
  );

  return (
    <ScanStatusPage primaryAction={actions}>
      <EmptyState
        icon="file-remove-outline"
        title={t('damagedItems.title')}
        message={t(`damagedItems.${listStatus}`)}
      />
      <DiscardSessionSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        onConfirm={discardSession}
      />
    </ScanStatusPage>
  );
};

const styles = StyleSheet.create({
  actions: { gap: 8 },
});
