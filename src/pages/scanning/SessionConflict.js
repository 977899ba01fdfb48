import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useDisclosure } from '../../hooks';
import { selectScanSession } from '../../selectors/recordSelectors';
import { Button, Card, EmptyState } from '../../widgets';
import { DiscardSessionSheet, OpenSessionRow, SessionAgeBanner } from '../../widgets/scanning';
import { GatePage } from './GatePage';

/** Asks what to do with the open session `sessionId` before another can start. */
export const SessionConflict = ({ sessionId, onResume, onReplace }) => {
  const { t } = useTranslation('scanning');
  const session = useSelector(state => selectScanSession(state, sessionId));
  const discardSheet = useDisclosure();

  if (!session) return <GatePage />;

  const actions = (
    <View style={styles.actions}>
      <Button icon="play" label={t('conflict.resume')} onPress={onResume} />
      <Button variant="secondary" label={t('conflict.replace')} onPress={discardSheet.open} />
    </View>
  );

  return (
    <GatePage primaryAction={actions}>
      <EmptyState icon="pause" title={t('conflict.title')} message={t('conflict.message')}>
        <Card hasRows>
          <OpenSessionRow session={session} />
        </Card>
        <SessionAgeBanner session={session} />
      </EmptyState>
      <DiscardSessionSheet
        session={session}
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        onConfirm={onReplace}
      />
    </GatePage>
  );
};

const styles = StyleSheet.create({
  actions: { gap: 8 },
});
