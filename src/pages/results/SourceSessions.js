import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { getExpectedCount } from '../../domain/classification';
import { useDisclosure, useFormatters } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { selectScanSession } from '../../selectors/recordSelectors';
import { PAGE_MARGIN } from '../../theme';
import { BottomSheet, ListRow } from '../../widgets';
import { SummaryLink } from './SummaryLink';

const SourceRow = ({ source, onOpen }) => {
  const { t } = useTranslation('results');
  const { formatAuditLabel, formatDateTime } = useFormatters();
  const session = useSelector(state => selectScanSession(state, source.id));
  // Two phones often finish in the same minute, so the counts tell their sessions apart.
  const outcome = session
    ? t('summary.found', {
        found: session.counts.matched,
        expected: getExpectedCount(session.counts),
      })
    : t('sources.deleted');

  return (
    <ListRow
      title={source.filter ? formatAuditLabel(source.filter) : t('sources.unlabelled')}
      subtitle={`${formatDateTime(source.finishedAt)} · ${outcome}`}
      onPress={session ? () => onOpen(source.id) : undefined}
      style={styles.row}
    />
  );
};

/** One line for the sessions that a recount or a combination took its reads from. It lists them. */
export const SourceSessions = ({ sources }) => {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const openSource = sessionId => navigation.push(ROUTE.RESULTS, { sessionId, isReadOnly: true });

  return (
    <>
      <SummaryLink
        icon="call-merge"
        color="textMuted"
        label={t('summary.sources', { count: sources.length })}
        onPress={sheet.open}
      />
      <BottomSheet
        isScrollable={false}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('sources.title')}
      >
        <FlatList
          data={sources}
          renderItem={({ item }) => <SourceRow source={item} onOpen={openSource} />}
        />
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: PAGE_MARGIN },
});
