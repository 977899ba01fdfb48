import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';

import { REPEAT } from '../../domain/records';
import { getTimeOnDay } from '../../domain/reminderSchedule';
import { useFormatters, useServices } from '../../hooks';
import { FormField, SegmentedControl } from '../../widgets';
import { PickerField } from './PickerField';
import { serializeDate, serializeTime } from './reminderValues';
import { WeekdayField } from './WeekdayField';

/** The repeat pattern, days and time of a reminder. `form` is a Formik instance. */
export const ScheduleFields = ({ form: { values, errors, submitCount, setFieldValue } }) => {
  const { t } = useTranslation('reminders');
  const { clock } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const dateTime = new Date(getTimeOnDay(parseISO(values.date), values.time));
  const getError = field => (submitCount > 0 && errors[field] ? t(errors[field]) : null);

  return (
    <>
      <FormField label={t('form.repeat')}>
        <SegmentedControl
          label={t('form.repeat')}
          options={Object.values(REPEAT).map(value => ({ value, label: t(`repeat.${value}`) }))}
          value={values.repeat}
          onChange={repeat => setFieldValue('repeat', repeat)}
        />
      </FormField>
      {values.repeat === REPEAT.ONCE ? (
        <PickerField
          mode="date"
          label={t('form.date')}
          text={formatDate(dateTime)}
          value={dateTime}
          minimumDate={startOfDay(clock.getTime())}
          onChange={date => setFieldValue('date', serializeDate(date))}
        />
      ) : null}
      {values.repeat === REPEAT.WEEKLY ? (
        <WeekdayField
          weekdays={values.weekdays}
          error={getError('weekdays')}
          onChange={weekdays => setFieldValue('weekdays', weekdays)}
        />
      ) : null}
      <PickerField
        mode="time"
        label={t('form.time')}
        text={formatTime(dateTime)}
        error={getError('time')}
        value={dateTime}
        onChange={date => setFieldValue('time', serializeTime(date))}
      />
    </>
  );
};
