import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useCurrentTime, useFormatters } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { selectSyncStatus } from '../../selectors/syncSelectors';
import { OFFLINE_CODE } from '../../sync';
import {
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  ItemTable,
  LoadingState,
  Page,
  PageHeader,
} from '../../widgets';
import { SyncIndicator } from '../../widgets/sync';
import { EventRow } from './EventRow';
import { useActivityEvents } from './useActivityEvents';
import { useEventTimes } from './useEventTimes';

const renderEvent = event => <EventRow event={event} />;
const getEventId = event => event.id;

const OlderEvents = ({ loading: { error, isRunning }, onLoad }) => {
  const { t } = useTranslation('activity');
  const isOffline = error?.code === OFFLINE_CODE;
  return (
    <View style={styles.footer}>
      {isOffline ? <Banner icon="cloud-off-outline" message={t('older.offline')} /> : null}
      <ErrorBanner error={isOffline ? null : error} />
      <Button
        variant="secondary"
        label={t(error ? 'common:actions.retry' : 'older.load')}
        isLoading={isRunning}
        onPress={onLoad}
      />
    </View>
  );
};

const NoEvents = () => {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const { lastSyncedAt, errorCode } = useSelector(selectSyncStatus);
  if (lastSyncedAt === null && !errorCode) return <LoadingState />;

  return (
    <EmptyState
      icon="clipboard-text-clock-outline"
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <Button
        variant="secondary"
        label={t('empty.action')}
        onPress={() => navigation.popTo(ROUTE.TABS, { screen: ROUTE.HOME })}
      />
    </EmptyState>
  );
};

export const ActivityPage = () => {
  const { t } = useTranslation('activity');
  const { formatDay } = useFormatters();
  const getTimes = useEventTimes();
  const { events, loadOlder, loading } = useActivityEvents();
  const isOutdated = useSelector(state => selectSyncStatus(state).errorCode !== null);
  // "Today" becomes "Yesterday" at midnight.
  useCurrentTime();

  return (
    <Page
      isScrollable={false}
      header={<PageHeader title={t('title')} subtitle={t('subtitle')} status={<SyncIndicator />} />}
    >
      <ItemTable
        rows={events}
        renderRow={renderEvent}
        getRowKey={getEventId}
        getSectionTitle={event => formatDay(getTimes(event).logTime)}
        header={isOutdated ? <Banner icon="cloud-off-outline" message={t('offline')} /> : null}
        emptyState={<NoEvents />}
        ListFooterComponent={loadOlder && <OlderEvents loading={loading} onLoad={loadOlder} />}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  footer: { gap: 12, paddingTop: 12 },
});
