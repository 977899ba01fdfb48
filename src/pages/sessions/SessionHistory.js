import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDisclosure, useFormatters, useIsNarrowScreen, usePausedSession } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { Button, Chip, EmptyState, IconButton, ItemTable, Page, PageHeader } from '../../widgets';
import { OpenSessionCard } from '../../widgets/scanning';
import { SyncIndicator } from '../../widgets/sync';
import { SessionCountsRow } from './SessionCountsRow';
import { SessionMenu } from './SessionMenu';

/** The finished sessions by day, newest first. Without `onCombine`, Combine is not offered. */
export const SessionHistory = ({ sessions, filterChip, onCombine }) => {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const combineIcon = useIsNarrowScreen() ? null : 'call-merge';
  const hasOpenSession = usePausedSession() !== null;
  const [menuSession, setMenuSession] = useState(null);
  const { isOpen: isMenuOpen, open: openMenu, close: closeMenu } = useDisclosure();

  const openResults = useCallback(
    ({ id }) => navigation.navigate(ROUTE.RESULTS, { sessionId: id, isReadOnly: true }),
    [navigation]
  );

  const renderRow = useCallback(
    session => (
      <View style={styles.row}>
        <SessionCountsRow
          session={session}
          isDayShown={false}
          trailing={null}
          onPress={() => openResults(session)}
          style={styles.session}
        />
        <IconButton
          icon="dots-vertical"
          size={22}
          color="textMuted"
          label={t('common:actions.more')}
          onPress={() => {
            setMenuSession(session);
            openMenu();
          }}
        />
      </View>
    ),
    [openMenu, openResults, t]
  );

  const status = (
    <>
      <SyncIndicator />
      {onCombine ? (
        <Chip icon={combineIcon} label={t('combine.title')} onPress={onCombine} />
      ) : null}
    </>
  );

  const header = (
    <>
      <View style={styles.chips}>
        {filterChip}
        <Chip
          icon="clipboard-text-clock-outline"
          label={t('activity:title')}
          onPress={() => navigation.navigate(ROUTE.ACTIVITY)}
        />
      </View>
      {hasOpenSession ? <OpenSessionCard /> : null}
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
        getSectionTitle={({ finishedAt }) => formatDay(finishedAt)}
        header={header}
        emptyState={emptyState}
      />
      <SessionMenu
        session={menuSession}
        isOpen={isMenuOpen}
        onClose={closeMenu}
        onOpenResults={openResults}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  // The chips' touch targets extend into the gaps above and below the row.
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -6 },
  row: { flexDirection: 'row' },
  session: { flex: 1, paddingEnd: 0 },
});
