import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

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
    locale={language}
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
