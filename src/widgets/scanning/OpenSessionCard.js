import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isReadStale } from '../../domain/carryOver';
import { useCurrentTime, useDisclosure, usePausedSession } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { Button } from '../controls/Button';
import { Card } from '../layout/Card';
import { DiscardSessionSheet } from './DiscardSessionSheet';
import { OpenSessionRow } from './OpenSessionRow';
import { SessionAgeBanner } from './SessionAgeBanner';
import { UnsavedReadsBanner } from './UnsavedReadsBanner';

/** Offers to resume the open session. It renders nothing without one. */
export const OpenSessionCard = () => {
  const { t } = useTranslation('scanning');
  const navigation = useNavigation();
  const now = useCurrentTime();
  const discardSheet = useDisclosure();
  const session = usePausedSession();
  if (!session) return null;

  const { id, listId, filter, startedAt } = session;
  const isStale = isReadStale(startedAt, now);
  const openScanSession = params => navigation.navigate(ROUTE.SCAN_SESSION, params);

  return (
    <Card style={styles.card}>
      <OpenSessionRow session={session} />
      <UnsavedReadsBanner style={styles.banner} />
      <SessionAgeBanner session={session} style={styles.banner} />
      <View style={styles.actions}>
        <Button
          isCompact
          variant={isStale ? 'secondary' : 'primary'}
          icon="play"
          label={t('actions.resume')}
          onPress={() => openScanSession({ sessionId: id })}
          style={styles.action}
        />
        {isStale ? (
          <Button
            isCompact
            icon="restart"
            label={t('age.restart')}
            onPress={discardSheet.open}
            style={styles.action}
          />
        ) : null}
      </View>
      <DiscardSessionSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        onConfirm={() => openScanSession({ listId, filter, replacedSessionId: id })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0 },
  banner: { marginHorizontal: 14, marginBottom: 8 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginTop: -4,
    paddingHorizontal: 14,
    paddingBottom: 8,
  },
  action: { flexGrow: 1 },
});
