// The phone's text size setting. react-native-web has none, and ignores the props that limit it.
import { Dimensions, Text, TextInput } from 'react-native';

import { createEvent } from '../../../src/tasks';

const TEXT_SELECTOR = 'input, textarea, [dir="auto"]';
const SCALED_TEXT_CSS = `
  [data-scaled-text] {
    font-size: var(--scaled-font-size) !important;
    line-height: var(--scaled-line-height) !important;
  }`;
const SHRINK_STEP = 0.02;
const DEFAULT_MINIMUM_FONT_SCALE = 0.25;

// The props never reach the DOM, so they are read from the Text or TextInput that renders `element`.
const getTextProps = element => {
  let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber$'))];
  while (fiber && ![Text, TextInput].includes(fiber.elementType)) fiber = fiber.return;
  return fiber?.memoizedProps;
};

// `scrollWidth` is rounded, and an overflow of a fraction of a pixel already shows an ellipsis.
const isTruncated = element => {
  const range = document.createRange();
  range.selectNodeContents(element);
  return range.getBoundingClientRect().width > element.getBoundingClientRect().width;
};

const scaleElement = ({ element, textProps, fontSize, lineHeight }, fontScale) => {
  const {
    allowFontScaling = true,
    maxFontSizeMultiplier = Infinity,
    adjustsFontSizeToFit,
  } = textProps;
  const { minimumFontScale = DEFAULT_MINIMUM_FONT_SCALE } = textProps;
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  const setFontSize = ratio =>
    element.style.setProperty('--scaled-font-size', `${fontSize * multiplier * ratio}px`);

  element.toggleAttribute('data-scaled-text', true);
  element.style.setProperty(
    '--scaled-line-height',
    lineHeight ? `${lineHeight * multiplier}px` : 'normal'
  );
  setFontSize(1);

  if (!adjustsFontSizeToFit) return;
  let ratio = 1;
  while (ratio > minimumFontScale && isTruncated(element)) {
    ratio -= SHRINK_STEP;
    setFontSize(ratio);
  }
};

const scaleAllText = (root, fontScale) => {
  const elements = [...root.querySelectorAll(TEXT_SELECTOR)];
  elements.forEach(element => element.removeAttribute('data-scaled-text'));
  elements
    .map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        textProps: getTextProps(element),
        fontSize: parseFloat(fontSize),
        lineHeight: parseFloat(lineHeight),
      };
    })
    .filter(({ textProps }) => textProps)
    .forEach(text => scaleElement(text, fontScale));
};

/** Returns `setFontScale`, which scales the app's text and sets `fontScale` in `Dimensions`. */
export const createTextSize = () => {
  const root = document.getElementById('app');
  const changeEvent = createEvent();
  const { get: getDimensions, addEventListener } = Dimensions;
  let fontScale = 1;
  // `useWindowDimensions` requires the same object until a value changes.
  let scaledDimensions = new WeakMap();

  Dimensions.get = name => {
    const dimensions = getDimensions(name);
    if (!scaledDimensions.has(dimensions)) {
      scaledDimensions.set(dimensions, { ...dimensions, fontScale });
    }
    return scaledDimensions.get(dimensions);
  };
  Dimensions.addEventListener = (type, listener) => {
    const notifyListener = () =>
      listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') });
    const subscription = addEventListener(type, notifyListener);
    const unsubscribe = changeEvent.subscribe(notifyListener);
    return {
      remove: () => {
        subscription.remove();
        unsubscribe();
      },
    };
  };

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(SCALED_TEXT_CSS);
  document.adoptedStyleSheets.push(styleSheet);
  const observer = new MutationObserver(() => scaleAllText(root, fontScale));

  return {
    setFontScale: nextFontScale => {
      fontScale = nextFontScale;
      scaledDimensions = new WeakMap();
      changeEvent.emit();
      scaleAllText(root, fontScale);
      observer.observe(root, { childList: true, characterData: true, subtree: true });
    },
  };
};
