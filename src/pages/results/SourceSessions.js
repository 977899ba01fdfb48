import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormatters } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { selectScanSession } from '../../selectors/recordSelectors';
import { Chip, Typography } from '../../widgets';

const SourceChip = ({ source }) => {
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const isDeleted = useSelector(state => !selectScanSession(state, source.id));

  return (
    <Chip
      icon="history"
      label={formatDateTime(source.finishedAt)}
      isDisabled={isDeleted}
      onPress={() => navigation.push(ROUTE.RESULTS, { sessionId: source.id })}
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
