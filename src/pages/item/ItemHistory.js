import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { joinParts } from '../../domain/text';
import { useFormatters } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { useTheme } from '../../theme';
import { Banner, Card, ErrorBanner, Icon, ListRow, SectionHeader, Typography } from '../../widgets';
import { describeEntry } from './describeEntry';

const EntryRow = ({ session, entry, onPress }) => {
  const { t } = useTranslation('item');
  const { formatAuditLabel, formatDateTime } = useFormatters();
  const { icon, color, title, time, author, details } = describeEntry(entry, session, t);
  // A check of one location expects only the units of a product that belong there.
  const isPartialCount = entry.row.gtin && session.filter.location !== null;
  const auditLabel = isPartialCount && formatAuditLabel(session.filter);

  return (
    <ListRow
      testID="history-row"
      leading={<Icon name={icon} color={color} />}
      title={title}
      subtitle={joinParts([formatDateTime(time), author, auditLabel])}
      onPress={onPress}
    >
      {details.filter(Boolean).map(detail => (
        <Typography key={detail} variant="caption">
          {detail}
        </Typography>
      ))}
    </ListRow>
  );
};

const PendingRow = ({ session, isLoading }) => {
  const { t } = useTranslation('item');
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();

  return (
    <ListRow
      testID="history-row"
      leading={
        isLoading ? (
          <ActivityIndicator aria-hidden color={colors.textMuted} />
        ) : (
          <Icon name="cloud-off-outline" color="textMuted" />
        )
      }
      title={t(isLoading ? 'common:loading' : 'history.unavailable')}
      titleColor="textMuted"
      subtitle={joinParts([formatDateTime(session.finishedAt), session.countedBy])}
    />
  );
};

/** `history` is the result of `useItemHistory`. The page was opened from the results of `originId`. */
export const ItemHistory = ({ history, originId }) => {
  const { steps, error, isOffline, isLoading, reload } = history;
  const { t } = useTranslation('item');
  const navigation = useNavigation();
  const retryAction = { label: t('common:actions.retry'), onPress: reload };

  const openResults = sessionId =>
    sessionId === originId
      ? navigation.goBack()
      : navigation.navigate(ROUTE.RESULTS, { sessionId, isReadOnly: true });

  return (
    <>
      <SectionHeader title={t('history.title')} />
      {isOffline ? (
        <Banner icon="cloud-off-outline" message={t('history.offline')} action={retryAction} />
      ) : (
        <ErrorBanner error={error} action={retryAction} />
      )}
      <Card hasRows>
        {steps.map(({ session, entry }) =>
          entry ? (
            <EntryRow
              key={session.id}
              session={session}
              entry={entry}
              onPress={() => openResults(session.id)}
            />
          ) : (
            <PendingRow key={session.id} session={session} isLoading={isLoading || !error} />
          )
        )}
        {steps.length === 0 ? (
          <Typography color="textMuted" style={styles.empty}>
            {t('history.empty')}
          </Typography>
        ) : null}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  empty: { padding: 14 },
});
