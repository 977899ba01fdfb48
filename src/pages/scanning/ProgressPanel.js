import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getExpectedCount, getFoundPercent } from '../../domain/classification';
import { useFormatters, useIsNarrowScreen } from '../../hooks';
import { createStylesHook, RADIUS } from '../../theme';
import { ProgressRing, Typography } from '../../widgets';
import { FittedNumber } from './FittedNumber';
import { ScanStatus } from './ScanStatus';

const RING_SIZE = 128;
const NARROW_RING_SIZE = 92;

/** The share of the expected items that is found, large enough to read at arm's length. */
export const ProgressPanel = memo(({ session: { counts, status }, readRate }) => {
  const { t } = useTranslation('scanning');
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const ringSize = isNarrow ? NARROW_RING_SIZE : RING_SIZE;
  const percent = getFoundPercent(counts);

  return (
    <View style={styles.panel}>
      <ProgressRing
        percent={percent}
        size={ringSize}
        strokeWidth={ringSize / 11}
        color="panelMatched"
        trackColor="panelTrack"
      >
        <Typography
          variant="bodyStrong"
          size={ringSize / 4.5}
          color="onPanel"
          allowFontScaling={false}
        >
          {t('common:percent', { value: percent })}
        </Typography>
      </ProgressRing>
      <View style={styles.summary}>
        <FittedNumber variant="display" color="onPanel" text={formatNumber(counts.matched)} />
        <Typography color="onPanelMuted">
          {t('panel.ofExpected', { value: getExpectedCount(counts) })}
        </Typography>
        <ScanStatus status={status} readRate={readRate} style={styles.status} />
      </View>
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    padding: 16,
    borderRadius: RADIUS.CARD,
    backgroundColor: colors.panel,
  },
  summary: { flex: 1 },
  status: { marginTop: 10 },
}));
