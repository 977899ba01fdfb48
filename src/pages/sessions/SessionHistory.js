import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen, usePausedSession } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { Button, Chip, EmptyState, IconButton, ItemTable, Page, PageHeader } from '../../widgets';
import { DeleteSessionSheet, OpenSessionCard } from '../../widgets/scanning';
import { SyncIndicator } from '../../widgets/sync';
import { SessionCountsRow } from './SessionCountsRow';

/** The finished sessions, newest first. Without `onCombine`, Combine is not offered. */
export const SessionHistory = ({ sessions, onCombine }) => {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const combineIcon = useIsNarrowScreen() ? null : 'call-merge';
  const hasOpenSession = usePausedSession() !== null;
  const [sessionToDelete, setSessionToDelete] = useState(null);

  const renderRow = useCallback(
    session => (
      <View style={styles.row}>
        <SessionCountsRow
          session={session}
          trailing={null}
          onPress={() =>
            navigation.navigate(ROUTE.RESULTS, { sessionId: session.id, isReadOnly: true })
          }
          style={styles.session}
        />
        <IconButton
          icon="trash-can-outline"
          size={22}
          color="textMuted"
          label={t('delete.confirm')}
          onPress={() => setSessionToDelete(session)}
        />
      </View>
    ),
    [navigation, t]
  );

  const status = (
    <>
      <SyncIndicator />
      {onCombine ? (
        <Chip icon={combineIcon} label={t('combine.title')} onPress={onCombine} />
      ) : null}
    </>
  );

  const emptyState = (
    <EmptyState icon="history" title={t('empty.title')} message={t('empty.message')}>
      {hasOpenSession ? null : (
        <Button label={t('empty.action')} onPress={() => navigation.navigate(ROUTE.HOME)} />
      )}
    </EmptyState>
  );

  return (
    <Page
      isScrollable={false}
      header={<PageHeader isRoot title={t('common:tabs.sessions')} status={status} />}
    >
      <ItemTable
        rows={sessions}
        renderRow={renderRow}
        getRowKey={({ id }) => id}
        header={hasOpenSession ? <OpenSessionCard /> : null}
        emptyState={emptyState}
      />
      <DeleteSessionSheet
        session={sessionToDelete}
        isOpen={sessionToDelete !== null}
        onClose={() => setSessionToDelete(null)}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  session: { flex: 1, paddingEnd: 0 },
});
