import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { getSignalPercent } from '../../../domain/signalStrength';
import { useFormatters, useIsShortScreen, useMaxLabelFontScale } from '../../../hooks';
import { createStylesHook, useTheme } from '../../../theme';
import { Button, Icon, Typography } from '../../../widgets';
import { SignalMeter } from './SignalMeter';

const ICONS_BY_STATUS = {
  found: { name: 'check-circle', color: 'panelMatched' },
  noAccess: { name: 'lock-outline', color: 'onPanelMuted' },
  noReader: { name: 'bluetooth-off', color: 'onPanelMuted' },
  stopped: { name: 'alert-circle-outline', color: 'panelAccent' },
  noSignal: { name: 'radar', color: 'onPanelMuted' },
};

const MeterReading = ({ status, rssi }) => {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const isShortScreen = useIsShortScreen();
  if (status in ICONS_BY_STATUS)
    return <Icon size={isShortScreen ? 44 : 72} {...ICONS_BY_STATUS[status]} />;
  if (rssi === null) {
    return <ActivityIndicator aria-hidden size="large" color={colors.panelAccent} />;
  }

  const myanmarDescenderHeight = isShortScreen ? 8 : 16;
  const descenderHeight = i18n.language === 'my' ? myanmarDescenderHeight : 0;
  return (
    <>
      <Typography
        variant="display"
        size={isShortScreen ? 34 : 56}
        color="onPanel"
        maxFontSizeMultiplier={1}
      >
        {t('percent', { value: getSignalPercent(rssi) })}
      </Typography>
      <Typography
        color="onPanelMuted"
        maxFontSizeMultiplier={1}
        style={{ paddingTop: descenderHeight }}
      >
        {t('dbm', { value: rssi })}
      </Typography>
    </>
  );
};

/**
 * @param {object} props
 * @param {string} props.status A key of `status` in find.json.
 * @param {string} [props.context] Selects the wording for a product.
 * @param {?Error} props.error The fault behind the status `stopped`.
 * @param {{ label: string, onPress: () => void }} [props.action] Is shown instead of the meter.
 */
export const SignalPanel = ({ status, context, rssi, error, action }) => {
  const { t } = useTranslation('find');
  const styles = useStyles();
  const { formatError } = useFormatters();
  const isShortScreen = useIsShortScreen();
  const maxFontScale = useMaxLabelFontScale();
  const signalPercent = rssi === null ? 0 : getSignalPercent(rssi);
  const meterProps =
    status === 'found' ? { percent: 100, color: 'panelMatched' } : { percent: signalPercent };
  const reading = <MeterReading status={status} rssi={rssi} />;

  return (
    <View style={[styles.panel, isShortScreen && styles.shortPanel]}>
      {action ? (
        <View style={styles.icon}>{reading}</View>
      ) : (
        <SignalMeter {...meterProps}>{reading}</SignalMeter>
      )}
      <View>
        <Typography
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant={isShortScreen ? 'heading' : 'title'}
          color="onPanel"
          align="center"
        >
          {t(`status.${status}.title`)}
        </Typography>
        <Typography
          variant={isShortScreen ? 'caption' : 'body'}
          color="onPanelMuted"
          align="center"
          maxFontSizeMultiplier={maxFontScale}
          style={styles.hint}
        >
          {status === 'stopped' ? formatError(error) : t(`status.${status}.hint`, { context })}
        </Typography>
      </View>
      {action ? <Button variant="tonal" style={styles.action} {...action} /> : null}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    padding: 16,
    borderRadius: 20,
    backgroundColor: colors.panel,
  },
  shortPanel: { gap: 2, padding: 10 },
  icon: { alignItems: 'center' },
  action: { marginTop: 8 },
  // Two lines are reserved, so that the meter does not move when the hint changes.
  hint: { alignSelf: 'center', maxWidth: 290, minHeight: 42 },
}));
