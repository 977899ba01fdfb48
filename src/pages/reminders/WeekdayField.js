import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks';
import { Chip, FormField } from '../../widgets';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const WeekdayField = ({ weekdays, error, onChange }) => {
  const { t } = useTranslation('reminders');
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <FormField label={t('form.weekdays')} error={error}>
      <View style={styles.chips}>
        {WEEKDAYS.map(weekday => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Chip
              key={weekday}
              role="checkbox"
              aria-label={t(`common:date.weekdays.${weekday}`)}
              aria-checked={isSelected}
              label={t(`common:date.shortWeekdays.${weekday}`)}
              icon={isSelected ? 'check-circle' : 'circle-outline'}
              isSelected={isSelected}
              style={isNarrowScreen ? styles.narrowChip : styles.chip}
              onPress={() =>
                onChange(
                  isSelected ? weekdays.filter(day => day !== weekday) : [...weekdays, weekday]
                )
              }
            />
          );
        })}
      </View>
    </FormField>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -6 },
  chip: { flexGrow: 1, minWidth: '22%', maxWidth: '38%' },
  narrowChip: { minWidth: '31%' },
});
