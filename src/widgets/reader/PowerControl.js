import Slider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getPowerRange,
  MAX_POWER_DBM,
  MIN_POWER_DBM,
  POWER_RANGES,
} from '../../domain/readerPower';
import { useFormatters } from '../../hooks';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Typography } from '../display/Typography';

/** The power slider, with a shortcut and a hint for each range. */
export const PowerControl = ({ power: { valueDbm, onChange } }) => {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  // Each change interrupts reading, so a drag is applied only when it ends.
  const [draggedDbm, setDraggedDbm] = useState(null);
  const isDraggingRef = useRef(false);
  const powerDbm = draggedDbm ?? valueDbm;
  const range = getPowerRange(powerDbm);
  const powerText = t('common:dbm', { value: powerDbm });

  const applyPower = newDbm => {
    isDraggingRef.current = false;
    setDraggedDbm(null);
    onChange(newDbm);
  };

  const startDrag = () => {
    isDraggingRef.current = true;
  };

  const renderLimit = limitDbm => (
    <Typography variant="caption" color="textMuted">
      {formatNumber(limitDbm)}
    </Typography>
  );

  return (
    <View>
      <Typography variant="headline" align="center">
        {powerText}
      </Typography>
      <View style={styles.sliderRow}>
        {renderLimit(MIN_POWER_DBM)}
        <Slider
          accessibilityLabel={t('power.title')}
          aria-valuemin={MIN_POWER_DBM}
          aria-valuemax={MAX_POWER_DBM}
          aria-valuenow={powerDbm}
          minimumValue={MIN_POWER_DBM}
          maximumValue={MAX_POWER_DBM}
          step={1}
          tapToSeek
          value={valueDbm}
          onSlidingStart={startDrag}
          // A screen reader changes the value without a drag.
          onValueChange={newDbm =>
            isDraggingRef.current ? setDraggedDbm(newDbm) : applyPower(newDbm)
          }
          onSlidingComplete={applyPower}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        {renderLimit(MAX_POWER_DBM)}
      </View>
      <SegmentedControl
        label={t('power.ranges')}
        options={POWER_RANGES.map(({ id, typicalDbm }) => ({
          value: typicalDbm,
          label: t(`power.${id}.label`),
        }))}
        value={range.typicalDbm}
        onChange={applyPower}
      />
      <Typography variant="caption" color="textMuted" align="center" style={styles.hint}>
        {t(`power.${range.id}.hint`)}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 4 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  // Two lines are reserved, so that a bottom sheet keeps its height during a drag.
  hint: { minHeight: 36, marginTop: 12 },
});
