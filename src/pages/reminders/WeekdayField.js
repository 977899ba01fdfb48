import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, createStylesHook } from '../../theme';
import { FormField, Touchable, Typography } from '../../widgets';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MIN_TOGGLE_WIDTH = 44;
const MAX_LABEL_SCALE = 1.15;

export const WeekdayField = ({ weekdays, error, onChange }) => {
  const { t } = useTranslation('reminders');
  const styles = useStyles();

  return (
    <FormField label={t('form.weekdays')} error={error}>
      <View style={styles.row}>
        {WEEKDAYS.map(weekday => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={t(`common:date.weekdays.${weekday}`)}
              aria-checked={isSelected}
              style={styles.target}
              onPress={() =>
                onChange(
                  isSelected ? weekdays.filter(day => day !== weekday) : [...weekdays, weekday]
                )
              }
            >
              <View style={[styles.toggle, isSelected && styles.selectedToggle]}>
                <Typography
                  variant="captionStrong"
                  color={isSelected ? 'onAccent' : 'textMuted'}
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                >
                  {t(`form.weekdayLabels.${weekday}`)}
                </Typography>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
};

const useStyles = createStylesHook(colors => ({
  // On the narrowest screens, the touch targets extend into the page's margins.
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -2 },
  target: { flex: 1, minWidth: MIN_TOGGLE_WIDTH, paddingHorizontal: 2 },
  toggle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.CONTROL,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedToggle: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
