import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TEXT_VARIANTS } from '../../theme';
import { Typography } from '../../widgets';

// The advance of a digit relative to the font size, in the wider of the two scripts.
const DIGIT_WIDTH_RATIO = 0.62;

/** A formatted number that shrinks until it fits on one line. */
export const FittedNumber = ({ text, variant, ...textProps }) => {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const fullSize = TEXT_VARIANTS[variant].fontSize * fontScale;
  const fittedSize = width > 0 ? width / (text.length * DIGIT_WIDTH_RATIO) : fullSize;

  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.container, { minHeight: Math.round(fullSize * 1.4) }]}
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
