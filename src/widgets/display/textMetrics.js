import { TEXT_VARIANTS } from '../../theme';

const LINE_HEIGHT_RATIO = 1.4;
const DIGIT_OVERHANG_RATIO = 0.2;
const MYANMAR_FONT_SCALE = 0.9;
const MYANMAR_LETTER_PATTERN = /[\u1000-\u103F\u104A-\u109F]/;
const MYANMAR_DIGIT_PATTERN = /[\u1040-\u1049]/;

const matchesText = (node, pattern) => {
  if (typeof node === 'string') return pattern.test(node);
  if (Array.isArray(node)) return node.some(child => matchesText(child, pattern));
  return Boolean(node?.props) && matchesText(node.props.children, pattern);
};

/** Returns the size and line height at which a phone draws `children` without clipping. */
export const getTextMetrics = (fontSize, children) => {
  // Myanmar letters stack above and below the line, so they keep their font's own line height.
  // Its words are long, so sizes above a caption's are reduced.
  if (matchesText(children, MYANMAR_LETTER_PATTERN)) {
    const isReduced = fontSize > TEXT_VARIANTS.caption.fontSize;
    return { fontSize: isReduced ? Math.round(fontSize * MYANMAR_FONT_SCALE) : fontSize };
  }

  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  if (!matchesText(children, MYANMAR_DIGIT_PATTERN)) return { fontSize, lineHeight };

  // Myanmar digits have descenders. Their taller line takes the space of a Latin one.
  const overhang = Math.round(fontSize * DIGIT_OVERHANG_RATIO);
  return { fontSize, lineHeight: lineHeight + 2 * overhang, marginVertical: -overhang };
};
