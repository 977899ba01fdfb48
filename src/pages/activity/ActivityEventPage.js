import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { getRowCount, isProductRow } from '../../domain/products';
import { joinParts } from '../../domain/text';
import { useAsyncData, useServices } from '../../hooks';
import { formatUnitCount } from '../../localization';
import { ROUTE } from '../../navigation/routes';
import { selectScanSession } from '../../selectors/recordSelectors';
import {
  Button,
  ErrorState,
  ItemSummary,
  ItemTable,
  LoadingState,
  Page,
  PageHeader,
  RowHint,
  SectionHeader,
  Typography,
} from '../../widgets';
import { NOTE_ICONS } from '../../widgets/results';
import { EventCard } from './EventCard';

const EventItemRow = ({ item, event: { amountUnits, listChange } }) => {
  const { t } = useTranslation();
  const units = isProductRow(item) && formatUnitCount(item.qty, t);

  return (
    <View testID="activity-item" style={styles.row}>
      <ItemSummary item={item} detail={joinParts([units, item.location])} amountUnits={amountUnits}>
        {listChange && item.noteReason ? (
          <RowHint icon={NOTE_ICONS[item.noteReason]} color="warning">
            {t(`results:notes.reasons.${item.noteReason}`)}
          </RowHint>
        ) : null}
      </ItemSummary>
    </View>
  );
};

const getItemsTitleKey = ({ listChange, note, wasRead }) => {
  if (listChange) return 'items.missed';
  return note || wasRead !== null ? 'items.other' : 'items.unexplained';
};

/** One entry of the log, with its items. */
export const ActivityEventPage = ({ navigation, route }) => {
  const { t } = useTranslation('activity');
  const { activityLog } = useServices();
  const event = useSelector(
    state => state.activityEvents[route.params.event.id] ?? route.params.event
  );
  const session = useSelector(state => selectScanSession(state, event.session?.id));
  const { data: items, ...loading } = useAsyncData(
    useCallback(() => activityLog.loadItems(event), [activityLog, event])
  );
  const renderItem = useCallback(item => <EventItemRow item={item} event={event} />, [event]);

  const renderFooter = () => {
    if (loading.error) return <ErrorState error={loading.error} onRetry={loading.reload} />;
    if (!items) return <LoadingState />;
    const count = items.reduce((rest, item) => rest - getRowCount(item), event.total.count);
    return count > 0 ? (
      <Typography variant="caption" color="textMuted" align="center" style={styles.footer}>
        {items.length > 0 ? t('items.more', { count }) : t('items.none')}
      </Typography>
    ) : null;
  };

  return (
    <Page
      isScrollable={false}
      header={<PageHeader title={t('entryTitle')} />}
      primaryAction={
        session && (
          <Button
            variant="secondary"
            label={t('openResults')}
            onPress={() => navigation.navigate(ROUTE.RESULTS, { sessionId: session.id })}
          />
        )
      }
    >
      <ItemTable
        rows={items ?? []}
        renderRow={renderItem}
        header={
          <>
            <EventCard event={event} />
            {event.total.count > 0 ? <SectionHeader title={t(getItemsTitleKey(event))} /> : null}
          </>
        }
        ListFooterComponent={renderFooter()}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 14, paddingVertical: 10 },
  footer: { paddingTop: 12 },
});
