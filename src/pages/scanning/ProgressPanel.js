import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getExpectedCount, getFoundPercent } from '../../domain/classification';
import { SESSION_STATUS } from '../../domain/records';
import { useFormatters, useIsNarrowScreen } from '../../hooks';
import { createStylesHook, RADIUS } from '../../theme';
import { Icon, ProgressRing, Typography } from '../../widgets';
import { FittedNumber } from './FittedNumber';

const RING_SIZE = 128;
const NARROW_RING_SIZE = 92;
// The status keeps to one line, or the panel's height would change with the read rate.
const MAX_STATUS_FONT_SCALE = 1.05;

const STATUS_ICONS = {
  [SESSION_STATUS.DRAFT]: 'circle-outline',
  [SESSION_STATUS.SCANNING]: 'access-point',
  [SESSION_STATUS.PAUSED]: 'pause',
};

/** The share of the expected items that is found, large enough to read at arm's length. */
export const ProgressPanel = memo(({ session: { counts, status }, readRate }) => {
  const { t } = useTranslation('scanning');
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const ringSize = isNarrow ? NARROW_RING_SIZE : RING_SIZE;
  const percent = getFoundPercent(counts);
  const statusColor = status === SESSION_STATUS.SCANNING ? 'panelAccent' : 'onPanelMuted';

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
        <View style={styles.status}>
          {isNarrow ? null : <Icon name={STATUS_ICONS[status]} size={16} color={statusColor} />}
          <Typography
            variant="captionStrong"
            color={statusColor}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_STATUS_FONT_SCALE}
            style={styles.statusText}
          >
            {t(`panel.status.${status}`, { readRate })}
          </Typography>
        </View>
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
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    minHeight: 28,
    marginTop: 10,
    paddingHorizontal: 10,
    borderRadius: RADIUS.CARD,
    backgroundColor: colors.panelTrack,
  },
  statusText: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
