import { ActivityIndicator, View } from 'react-native';

import { useMaxLabelFontScale } from '../../hooks';
import { RADIUS, createStylesHook, useTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  danger: 'onAccent',
  secondary: 'text',
  tonal: 'accent',
  text: 'accent',
  muted: 'textMuted',
};

/**
 * @param {object} props
 * @param {keyof CONTENT_COLORS} [props.variant]
 * @param {boolean} [props.isCompact] For rows and cards. The touch target keeps its size.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 * @param {number} [props.labelLineCount] For a label of unbounded length.
 */
export const Button = ({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  labelLineCount,
  onPress,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxFontScale = useMaxLabelFontScale();
  const color = CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.body, isCompact ? styles.compact : styles.regular, styles[variant]]}>
        {isLoading ? <ActivityIndicator aria-hidden color={colors[color]} /> : null}
        {icon && !isLoading ? <Icon name={icon} size={isCompact ? 18 : 22} color={color} /> : null}
        <Typography
          variant="button"
          size={isCompact ? 14 : undefined}
          color={color}
          align="center"
          numberOfLines={labelLineCount}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  target: { maxWidth: '100%' },
  body: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  regular: {
    flexGrow: 1,
    minHeight: 52,
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADIUS.CONTROL,
  },
  compact: { minHeight: 36, gap: 4, paddingHorizontal: 12, borderRadius: 10 },
  primary: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.missing },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tonal: { backgroundColor: colors.accentTint },
  text: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
}));
