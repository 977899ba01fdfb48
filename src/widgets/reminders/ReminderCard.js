import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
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
import { StaleFilterWarning } from './StaleFilterWarning';
import { useHasStaleFilter } from './useHasStaleFilter';
import { useScheduleText } from './useScheduleText';

export const ReminderCard = ({ reminder, list, occurrence: { time, isDue }, now }) => {
  const { t } = useTranslation('reminders');
  const styles = useStyles();
  const { formatDate, formatDay } = useFormatters();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const scheduleText = useScheduleText(reminder);
  const hasStaleFilter = useHasStaleFilter(list, reminder.filter);

  const getTimeText = () => {
    if (!isDue) return formatDay(time);
    if (isSameDay(time, now)) return t('dueNow');
    return t('overdue', { date: formatDate(time, { hasYear: false }) });
  };

  const startProps = {
    icon: 'play',
    label: t('common:actions.startCheck'),
    onPress: () =>
      navigation.navigate(ROUTE.SCAN_SESSION, { listId: list.id, filter: reminder.filter }),
  };
  const editProps = {
    icon: 'pencil-outline',
    label: t('changeFilter'),
    onPress: () => navigation.navigate(ROUTE.REMINDER_FORM, { reminderId: reminder.id }),
  };

  return (
    <Card testID="reminder-card" style={[styles.card, isDue && styles.dueCard]}>
      <ListRow
        leading={<Icon name={isDue ? 'bell-ring' : 'bell-outline'} size={24} color="accent" />}
        title={`${getTimeText()} · ${list.name}`}
        subtitle={scheduleText}
        style={styles.summary}
      >
        {hasStaleFilter ? <StaleFilterWarning /> : null}
      </ListRow>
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
          {...(hasStaleFilter ? editProps : startProps)}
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
