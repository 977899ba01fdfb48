import { StyleSheet, View } from 'react-native';

import { AuditLabel, Card } from '../../widgets';
import { FindingChips } from './FindingChips';
import { RecountActions } from './RecountActions';
import { ResultNotices } from './ResultNotices';
import { VerdictHeadline } from './VerdictHeadline';

/**
 * The verdict of a session, what can be done about it, and the notices that qualify it. The props
 * after `session` need its loaded rows.
 */
export const ResultSummary = ({ session: storedSession, totals, removedRows = [], onOpenView }) => {
  const session = totals ? { ...storedSession, summary: totals.summary } : storedSession;

  return (
    <>
      <AuditLabel filter={session.filter} />
      <Card testID="verdict" style={styles.card}>
        <View style={styles.content}>
          <VerdictHeadline session={session} totals={totals} />
          <FindingChips session={session} removedRows={removedRows} onOpenView={onOpenView} />
          {totals ? <RecountActions session={session} /> : null}
        </View>
        <ResultNotices session={session} />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { paddingHorizontal: 14, paddingVertical: 12 },
});
