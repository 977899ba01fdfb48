import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import { useTheme } from '../../theme';
import { Typography } from '../display/Typography';

const HEIGHT = 74;
const LABEL_WIDTH = 40;
const LABEL_HEIGHT = 30;
const BOTTOM_MARGIN = 10;
// The scale ends at the lowest value, but spans at least this, so that one point looks small.
const MIN_RANGE_PERCENT = 5;

/** A line through two or more labelled `percents`, evenly spaced. */
export const PercentLine = ({ percents }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const range = Math.max(100 - Math.min(...percents), MIN_RANGE_PERCENT);
  const points = percents.map((value, index) => ({
    index,
    value,
    x: LABEL_WIDTH / 2 + (index * (width - LABEL_WIDTH)) / (percents.length - 1),
    y: LABEL_HEIGHT + ((100 - value) / range) * (HEIGHT - LABEL_HEIGHT - BOTTOM_MARGIN),
  }));
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const areaPoints = `${points[0].x},${HEIGHT} ${linePoints} ${points.at(-1).x},${HEIGHT}`;
  const stroke = { stroke: colors.matched, strokeWidth: 2 };

  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={width === 0 && styles.unmeasured}
    >
      <Svg width="100%" height={HEIGHT}>
        <Polygon points={areaPoints} fill={colors.matchedTint} />
        <Polyline points={linePoints} fill="none" {...stroke} />
        {points.map(({ index, x, y }) => (
          <Circle key={index} cx={x} cy={y} r={3.5} fill={colors.surface} {...stroke} />
        ))}
      </Svg>
      {points.map(({ index, value, x, y }) => (
        <Typography
          key={index}
          variant="label"
          align="center"
          allowFontScaling={false}
          style={[styles.label, { left: x - LABEL_WIDTH / 2, top: y - LABEL_HEIGHT }]}
        >
          {t('percent', { value })}
        </Typography>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  unmeasured: { opacity: 0 },
  label: { position: 'absolute', width: LABEL_WIDTH },
});
