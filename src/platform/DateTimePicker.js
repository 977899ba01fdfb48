import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

// These locales use the 24-hour clock, as the rest of the app does.
const IOS_LOCALES_BY_LANGUAGE = { en: 'en_GB', my: 'my_MM' };

const DateTimeDialog = ({ mode, value, minimumDate, onChange, onDismiss }) => {
  // The library resets the open dialog whenever a callback's identity changes.
  const callbacksRef = useRef();
  useLayoutEffect(() => {
    callbacksRef.current = { onChange, onDismiss };
  });

  const handleDismiss = useCallback(() => callbacksRef.current.onDismiss(), []);
  const handleValueChange = useCallback((event, date) => {
    callbacksRef.current.onChange(date);
    callbacksRef.current.onDismiss();
  }, []);

  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      is24Hour
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      onError={handleDismiss}
    />
  );
};

const DateTimeWheel = ({ language, colorScheme, onChange, ...pickerProps }) => (
  <NativeDateTimePicker
    {...pickerProps}
    display="spinner"
    locale={IOS_LOCALES_BY_LANGUAGE[language]}
    themeVariant={colorScheme}
    onValueChange={(event, date) => onChange(date)}
    style={styles.wheel}
  />
);

/**
 * Mounted while the user picks a date or a time.
 * Android shows a dialog and calls `onDismiss` after either button; iOS shows an inline wheel.
 */
export const DateTimePicker = Platform.OS === 'android' ? DateTimeDialog : DateTimeWheel;

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
