import { useState } from 'react';
import { TextInput, View } from 'react-native';

import {
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  TEXT_VARIANTS,
  createStylesHook,
  useTheme,
} from '../../theme';

/** The bordered text input that `TextField` and `SearchField` share. */
export const InputBox = ({
  leading,
  trailing,
  isInvalid = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      {leading}
      <TextInput
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={styles.input}
        {...inputProps}
      />
      {trailing}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.CONTROL,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.missing, boxShadow: `0 0 0 1px ${colors.missing}` },
  input: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 4,
    color: colors.text,
  },
}));
