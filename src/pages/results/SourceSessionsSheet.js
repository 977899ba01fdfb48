import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { getExpectedCount } from '../../domain/classification';
import { joinParts } from '../../domain/text';
import { useFormatters } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { selectScanSession } from '../../selectors/recordSelectors';
import { PAGE_MARGIN } from '../../theme';
import { BottomSheet, ListRow } from '../../widgets';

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
      subtitle={joinParts([formatDateTime(source.finishedAt), session?.countedBy, outcome])}
      onPress={session ? () => onOpen(source.id) : undefined}
      style={styles.row}
    />
  );
};

/** Lists the sessions that a recount or a combination took its reads from. */
export const SourceSessionsSheet = ({ sources, isOpen, onClose }) => {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const openSource = sessionId => navigation.push(ROUTE.RESULTS, { sessionId, isReadOnly: true });

  return (
    <BottomSheet isScrollable={false} isOpen={isOpen} onClose={onClose} title={t('sources.title')}>
      <FlatList
        data={sources}
        renderItem={({ item }) => <SourceRow source={item} onOpen={openSource} />}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: PAGE_MARGIN },
});
