import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks';
import { Chip, FormField } from '../../widgets';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const WeekdayField = ({ weekdays, error, onChange }) => {
  const { t, i18n } = useTranslation('reminders');
  const abbreviatedChipStyle = useIsNarrowScreen() ? styles.thirdWidth : styles.quarterWidth;
  // Myanmar weekday names have no abbreviations.
  const chipStyle = i18n.language === 'my' ? styles.halfWidth : abbreviatedChipStyle;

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
              style={chipStyle}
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
  quarterWidth: { minWidth: '23%' },
  thirdWidth: { minWidth: '31%' },
  halfWidth: { minWidth: '48.5%' },
});
