import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ACTIVITY_TYPE } from '../../domain/activity';
import { ROUTE } from '../../navigation/routes';
import { createStylesHook, ROW_LAYOUT } from '../../theme';
import { Icon, Touchable, Typography } from '../../widgets';

/** Checks are counted as checks, because several can have missed the same item. */
const countByKind = events => {
  const counts = { deleted: 0, discarded: 0, removed: 0 };
  for (const { type, unexplainedCount } of events) {
    if (type === ACTIVITY_TYPE.CHECK_DELETED) counts.deleted += 1;
    else if (type === ACTIVITY_TYPE.CHECK_DISCARDED) counts.discarded += 1;
    else counts.removed += unexplainedCount;
  }
  return Object.entries(counts).filter(([, count]) => count > 0);
};

/** Says that `events` took unexplained items out of a list's state, and opens Activity. */
export const HiddenLossRow = ({ events }) => {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate(ROUTE.ACTIVITY)} style={styles.row}>
      <Icon name="alert" size={20} color="warning" />
      <View style={styles.text}>
        {countByKind(events).map(([kind, count]) => (
          <Typography key={kind} variant="caption">
            {t(`hiddenLoss.${kind}`, { count })}
          </Typography>
        ))}
        <Typography variant="captionStrong" color="warning">
          {t('hiddenLoss.link')}
        </Typography>
      </View>
      <Icon name="chevron-right" color="warning" />
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  row: { ...ROW_LAYOUT, paddingVertical: 10, backgroundColor: colors.warningTint },
  text: { flex: 1 },
}));
