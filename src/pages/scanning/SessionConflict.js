import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDisclosure, useScanSnapshot } from '../../hooks';
import { Button, Card, EmptyState } from '../../widgets';
import { DiscardSessionSheet, OpenSessionRow, SessionAgeBanner } from '../../widgets/scanning';
import { ScanStatusPage } from './ScanStatusPage';

/** Asks what to do with the open session before another can start. */
export const SessionConflict = ({ onResume, onReplace }) => {
  const { t } = useTranslation('scanning');
  const session = useScanSnapshot(snapshot => snapshot.session);
  const discardSheet = useDisclosure();

  if (!session) return <ScanStatusPage />;

  const actions = (
    <View style={styles.actions}>
      <Button icon="play" label={t('conflict.resume')} onPress={onResume} />
      <Button variant="secondary" label={t('conflict.replace')} onPress={discardSheet.open} />
    </View>
  );

  return (
    <ScanStatusPage primaryAction={actions}>
      <EmptyState icon="pause" title={t('conflict.title')} message={t('conflict.message')}>
        <Card hasRows>
          <OpenSessionRow session={session} />
        </Card>
        <SessionAgeBanner session={session} />
      </EmptyState>
      <DiscardSessionSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        onConfirm={onReplace}
      />
    </ScanStatusPage>
  );
};

const styles = StyleSheet.create({
  actions: { gap: 8 },
});
