import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { getFoundPercent } from '../../domain/classification';
import { useFormatters } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { selectScanSession } from '../../selectors/recordSelectors';
import { Chip, Typography } from '../../widgets';

const SourceChip = ({ source }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const session = useSelector(state => selectScanSession(state, source.id));
  const time = formatDateTime(source.finishedAt);
  if (!session) return <Chip isDisabled label={time} />;

  // Two phones often finish in the same minute, so the share found tells their sessions apart.
  return (
    <Chip
      label={`${time} · ${t('percent', { value: getFoundPercent(session.counts) })}`}
      onPress={() => navigation.push(ROUTE.RESULTS, { sessionId: source.id, isReadOnly: true })}
    />
  );
};

/** Names the sessions that a recount or a combination took its reads from, and opens them. */
export const SourceSessions = ({ sources }) => {
  const { t } = useTranslation('results');

  return (
    <View style={styles.sources}>
      <Typography variant="caption" color="textMuted">
        {t('summary.sources', { count: sources.length })}
      </Typography>
      <View style={styles.chips}>
        {sources.map(source => (
          <SourceChip key={source.id} source={source} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  sources: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
