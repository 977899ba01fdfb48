import { useTranslation } from 'react-i18next';

import { useDisclosure, useServices } from '../../hooks';
import { RADIUS, createStylesHook, useTheme } from '../../theme';
import { FormField, Icon, Touchable, Typography } from '../../widgets';

const ICONS = { date: 'calendar-outline', time: 'clock-outline' };

/** A field that shows `text` and opens the phone's date or time picker. */
export const PickerField = ({ mode, label, text, error, ...pickerProps }) => {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { DateTimePicker } = useServices();
  const picker = useDisclosure();

  return (
    <FormField label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        aria-expanded={picker.isOpen}
        onPress={picker.isOpen ? picker.close : picker.open}
        style={[styles.box, picker.isOpen && styles.activeBox, Boolean(error) && styles.invalidBox]}
      >
        <Typography variant={mode === 'time' ? 'headline' : 'body'} style={styles.text}>
          {text}
        </Typography>
        <Icon name={ICONS[mode]} color="textMuted" />
      </Touchable>
      {picker.isOpen ? (
        <DateTimePicker
          mode={mode}
          language={i18n.language}
          colorScheme={colorScheme}
          accessibilityLabel={label}
          onDismiss={picker.close}
          {...pickerProps}
        />
      ) : null}
    </FormField>
  );
};

const useStyles = createStylesHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
    borderRadius: RADIUS.CONTROL,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.missing },
  text: { flex: 1, paddingVertical: 8 },
}));
