import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { saveReminder } from '../../actions/reminderActions';
import { REPEAT } from '../../domain/records';
import { getNextOccurrence } from '../../domain/reminderSchedule';
import { useCurrentTime, useErrorToast, useFormatters, useIsNarrowScreen } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { IconTile, ListRow, Toggle, Typography } from '../../widgets';
import { StaleFilterWarning, useHasStaleFilter, useScheduleText } from '../../widgets/reminders';

const REPEAT_ICONS = {
  [REPEAT.ONCE]: 'calendar-outline',
  [REPEAT.DAILY]: 'repeat',
  [REPEAT.WEEKLY]: 'calendar-week-outline',
};

export const ReminderRow = ({ reminder, list, isDismissed, handledUntil }) => {
  const { t } = useTranslation('reminders');
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showError = useErrorToast();
  const isNarrowScreen = useIsNarrowScreen();
  const scheduleText = useScheduleText(reminder);
  const hasStaleFilter = useHasStaleFilter(list, reminder.filter);
  const now = useCurrentTime();
  const hasPassed = getNextOccurrence(reminder, now) === null;
  const nextTime = getNextOccurrence(reminder, Math.max(now, handledUntil));
  const isOn = reminder.enabled && !hasPassed;

  const getStatusText = () => {
    if (hasPassed) return t('passed');
    if (!isOn) return t('switchedOff');
    if (nextTime === null) return t(isDismissed ? 'dismissed' : 'done');
    if (reminder.repeat === REPEAT.ONCE) return t('repeat.once');
    return t('next', { time: formatDateTime(nextTime, { isInline: true }) });
  };

  const openForm = () => navigation.navigate(ROUTE.REMINDER_FORM, { reminderId: reminder.id });

  const setEnabled = enabled =>
    dispatch(saveReminder({ ...reminder, enabled }, reminder)).catch(showError);

  return (
    <View style={styles.row}>
      <ListRow
        leading={
          isNarrowScreen ? null : (
            <IconTile name={REPEAT_ICONS[reminder.repeat]} tone={isOn ? 'accent' : undefined} />
          )
        }
        title={list.name}
        subtitle={scheduleText}
        trailing={null}
        onPress={openForm}
        style={styles.summary}
      >
        <Typography variant="captionStrong" color={isOn ? 'accent' : 'textMuted'}>
          {getStatusText()}
        </Typography>
        {hasStaleFilter ? <StaleFilterWarning /> : null}
      </ListRow>
      {/* A reminder that has passed needs a new date before it can be on. */}
      <Toggle
        label={`${list.name}, ${scheduleText}`}
        isOn={isOn}
        onChange={hasPassed ? openForm : setEnabled}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: 14 },
  summary: { flex: 1 },
});
