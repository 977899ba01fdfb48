import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORIES } from '../../domain/classification';
import { useFormatters, useIsNarrowScreen } from '../../hooks';
import { RADIUS, useTheme } from '../../theme';
import { CategoryIcon, Touchable, Typography } from '../../widgets';
import { FittedNumber } from './FittedNumber';

// A tile is a quarter of the screen wide.
const MAX_LABEL_FONT_SCALE = 1.05;

const CounterTile = memo(({ category, count, onSelect }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const countText = useFormatters().formatNumber(count);
  const label = t(`category.${category}`);

  return (
    <Touchable
      aria-label={`${label}: ${countText}`}
      onPress={() => onSelect(category)}
      style={[styles.tile, { backgroundColor: colors[`${category}Tint`] }]}
    >
      <FittedNumber variant="title" color={category} align="center" text={countText} />
      <View style={styles.label}>
        {isNarrow ? null : <CategoryIcon category={category} size={14} />}
        <Typography
          variant="label"
          color={category}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.labelText}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
});

/** The four live counters. `onSelect(category)` opens the tags behind one. */
export const CategoryCounters = ({ counts, onSelect }) => (
  <View style={styles.row}>
    {CATEGORIES.map(category => (
      <CounterTile
        key={category}
        category={category}
        count={counts[category]}
        onSelect={onSelect}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    justifyContent: 'flex-start',
    paddingHorizontal: 2,
    paddingTop: 6,
    paddingBottom: 9,
    borderRadius: RADIUS.CONTROL,
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  labelText: { flexShrink: 1 },
});
