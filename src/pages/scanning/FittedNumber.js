import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../../theme';
import { Typography } from '../../widgets';

// The advance of the widest digit, and of a separator, relative to the font size.
const DIGIT_WIDTH_RATIOS = { en: 0.62, my: 0.76 };
const SEPARATOR_WIDTH_RATIO = 0.3;
const LINE_HEIGHT_RATIO = 1.4;
const MYANMAR_DESCENDER_RATIO = 0.2;

const getWidthRatio = (text, language) =>
  [...text].reduce(
    (sum, character) =>
      sum + (character === ',' ? SEPARATOR_WIDTH_RATIO : DIGIT_WIDTH_RATIOS[language]),
    0
  );

/** A formatted number that shrinks until it fits on one line. */
export const FittedNumber = ({ text, variant, maxFontScale = MAX_FONT_SCALE, ...textProps }) => {
  const { i18n } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const fullSize = TEXT_VARIANTS[variant].fontSize * Math.min(fontScale, maxFontScale);
  const fittedSize = width > 0 ? width / getWidthRatio(text, i18n.language) : fullSize;
  const spacing = {
    minHeight: Math.round(fullSize * LINE_HEIGHT_RATIO),
    marginBottom: i18n.language === 'my' ? fullSize * MYANMAR_DESCENDER_RATIO : 0,
  };

  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.container, spacing]}
    >
      <Typography
        variant={variant}
        size={Math.floor(Math.min(fullSize, fittedSize))}
        allowFontScaling={false}
        numberOfLines={1}
        {...textProps}
      >
        {text}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', justifyContent: 'center' },
});
