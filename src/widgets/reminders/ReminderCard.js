import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useFormatters } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { occurrenceDismissed } from '../../reducers/notificationsReducer';
import { createStylesHook } from '../../theme';
import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { Card } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { useScheduleText } from './useScheduleText';

export const ReminderCard = ({ reminder, list, occurrence: { time, isDue } }) => {
  const { t } = useTranslation('reminders');
  const styles = useStyles();
  const { formatDay } = useFormatters();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const scheduleText = useScheduleText(reminder);

  return (
    <Card testID="reminder-card" style={[styles.card, isDue && styles.dueCard]}>
      <ListRow
        leading={<Icon name={isDue ? 'bell-ring' : 'bell-outline'} size={24} color="accent" />}
        title={`${isDue ? t('dueNow') : formatDay(time)} · ${list.name}`}
        subtitle={scheduleText}
        style={styles.summary}
      />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="muted"
          label={t('common:actions.dismiss')}
          onPress={() => dispatch(occurrenceDismissed({ reminder, time }))}
        />
        <Button
          isCompact
          variant={isDue ? 'primary' : 'tonal'}
          icon="play"
          label={t('common:actions.startCheck')}
          onPress={() =>
            navigation.navigate(ROUTE.SCAN_SESSION, { listId: list.id, filter: reminder.filter })
          }
        />
      </View>
    </Card>
  );
};

const useStyles = createStylesHook(colors => ({
  card: { padding: 0 },
  dueCard: { borderColor: colors.accentTint, backgroundColor: colors.accentTint },
  summary: { paddingTop: 12, paddingBottom: 0 },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: 4,
    paddingHorizontal: 14,
    paddingBottom: 6,
  },
}));
