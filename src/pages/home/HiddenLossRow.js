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

/** A warning that opens Activity. */
export const ActivityNoticeRow = ({ texts }) => {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate(ROUTE.ACTIVITY)} style={styles.row}>
      <Icon name="alert" size={20} color="warning" />
      <View style={styles.text}>
        {texts.map(text => (
          <Typography key={text} variant="caption">
            {text}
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

/** Says that `events` took missing items out of a list's state. */
export const HiddenLossRow = ({ events }) => {
  const { t } = useTranslation('home');
  const texts = countByKind(events).map(([kind, count]) => t(`hiddenLoss.${kind}`, { count }));
  return <ActivityNoticeRow texts={texts} />;
};

const useStyles = createStylesHook(colors => ({
  row: { ...ROW_LAYOUT, paddingVertical: 10, backgroundColor: colors.warningTint },
  text: { flex: 1 },
}));
