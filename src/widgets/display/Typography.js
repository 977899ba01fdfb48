import { Text } from 'react-native';

import { MAX_FONT_SCALE, TEXT_VARIANTS, useTheme } from '../../theme';
import { getTextMetrics } from './textMetrics';

/**
 * A block of text. Use `Span` for a differently styled run inside it.
 *
 * @param {object} props
 * @param {keyof TEXT_VARIANTS} [props.variant]
 * @param {string} [props.color] Name of a colour token.
 * @param {number} [props.size] Replaces the variant's font size.
 */
export const Typography = ({
  variant = 'body',
  color = 'text',
  size,
  align,
  style,
  children,
  ...textProps
}) => {
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  const metrics = getTextMetrics(size ?? variantStyle.fontSize, children);

  return (
    <Text
      // Unlike View, Text does not map `aria-live` to its native prop.
      accessibilityLiveRegion={textProps['aria-live']}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyle, metrics, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
};
