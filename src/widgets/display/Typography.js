import { Text } from 'react-native';

import { MAX_FONT_SCALE, TEXT_VARIANTS, useTheme } from '../../theme';

const LINE_HEIGHT_RATIO = 1.4;
// Myanmar words are long, so sizes above a caption's are reduced.
const MYANMAR_FONT_SCALE = 0.9;
const MAX_UNSCALED_FONT_SIZE = TEXT_VARIANTS.caption.fontSize;
// The Myanmar block without its digits, which fit a Latin line.
const MYANMAR_LETTER_PATTERN = /[\u1000-\u103F\u104A-\u109F]/;

const hasMyanmarLetter = node => {
  if (typeof node === 'string') return MYANMAR_LETTER_PATTERN.test(node);
  if (Array.isArray(node)) return node.some(hasMyanmarLetter);
  return Boolean(node?.props) && hasMyanmarLetter(node.props.children);
};

const getMyanmarFontSize = fontSize =>
  fontSize > MAX_UNSCALED_FONT_SIZE ? Math.round(fontSize * MYANMAR_FONT_SCALE) : fontSize;

// Myanmar letters stack above and below the line, so they keep their font's own line height.
const getMetrics = (fontSize, children) =>
  hasMyanmarLetter(children)
    ? { fontSize: getMyanmarFontSize(fontSize) }
    : { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };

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
  const metrics = getMetrics(size ?? variantStyle.fontSize, children);

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyle, metrics, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
};
