import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SUBSCRIPTION_PHASE } from '../../domain/entitlement';
import { useIsNarrowScreen } from '../../hooks';
import { RADIUS, createStylesHook } from '../../theme';
import { Icon, Typography } from '../../widgets';
import { useEntitlementText } from '../../widgets/subscription';
import { BenefitList } from './BenefitList';
import { WavePanel } from './WavePanel';

const ACTIVE_BADGE = { icon: 'check-circle', color: 'panelMatched' };
const EXPIRED_BADGE = { icon: 'lock-outline', color: 'onPanelMuted' };

const BADGES = {
  [SUBSCRIPTION_PHASE.RENEWING]: ACTIVE_BADGE,
  [SUBSCRIPTION_PHASE.RENEWAL_DUE]: ACTIVE_BADGE,
  [SUBSCRIPTION_PHASE.CANCELLED]: { icon: 'autorenew-off', color: 'panelAccent' },
  [SUBSCRIPTION_PHASE.GRACE_PERIOD]: { icon: 'alert', color: 'panelAccent' },
  [SUBSCRIPTION_PHASE.SUSPENDED]: { icon: 'pause-circle', color: 'panelAccent' },
  [SUBSCRIPTION_PHASE.UNCONFIRMED]: { icon: 'cloud-off-outline', color: 'panelAccent' },
  [SUBSCRIPTION_PHASE.PENDING]: { icon: 'clock-outline', color: 'panelAccent' },
  [SUBSCRIPTION_PHASE.UNPAID]: EXPIRED_BADGE,
  [SUBSCRIPTION_PHASE.EXPIRED]: EXPIRED_BADGE,
};

export const StatusPanel = ({ entitlement, phase }) => {
  const { t } = useTranslation('subscription');
  const styles = useStyles();
  const entitlementText = useEntitlementText(entitlement);
  const isNarrowScreen = useIsNarrowScreen();
  const badge = BADGES[phase];

  return (
    <WavePanel>
      <View style={styles.badge}>
        <Icon name={badge.icon} size={16} color={badge.color} />
        <Typography variant="captionStrong" color={badge.color} style={styles.badgeText}>
          {t(`phase.${phase}.badge`)}
        </Typography>
      </View>
      <View>
        <Typography role="heading" aria-level={2} variant="title" color="onPanel">
          {entitlementText.plan}
        </Typography>
        <Typography color="onPanelMuted">{t(`phase.${phase}.message`, entitlementText)}</Typography>
      </View>
      {isNarrowScreen ? null : (
        <>
          <View style={styles.divider} />
          <BenefitList />
        </>
      )}
    </WavePanel>
  );
};

const useStyles = createStylesHook(colors => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '85%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.PILL,
    backgroundColor: colors.panelTrack,
  },
  badgeText: { flexShrink: 1 },
  divider: { height: 1, marginVertical: 4, backgroundColor: colors.panelTrack },
}));
