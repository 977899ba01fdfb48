import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SESSION_STATUS } from '../../domain/records';
import { useIsNarrowScreen } from '../../hooks';
import { createStylesHook, RADIUS } from '../../theme';
import { Icon, Typography } from '../../widgets';

// The status keeps to one line, or the panel's height would change with the read rate.
const MAX_FONT_SCALE = 1.05;

const STATUS_ICONS = {
  [SESSION_STATUS.DRAFT]: 'circle-outline',
  [SESSION_STATUS.SCANNING]: 'access-point',
  [SESSION_STATUS.PAUSED]: 'pause',
};

/** Ready, Paused or the read rate, on the dark panel. */
export const ScanStatus = ({ status, readRate, style }) => {
  const { t } = useTranslation('scanning');
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const color = status === SESSION_STATUS.SCANNING ? 'panelAccent' : 'onPanelMuted';

  return (
    <View style={[styles.status, style]}>
      {isNarrow ? null : <Icon name={STATUS_ICONS[status]} size={16} color={color} />}
      <Typography
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {t(`panel.status.${status}`, { readRate })}
      </Typography>
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    minHeight: 28,
    paddingHorizontal: 10,
    borderRadius: RADIUS.CARD,
    backgroundColor: colors.panelTrack,
  },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
