import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Typography } from '../../widgets';

const BENEFIT_ICONS = { checks: 'access-point', find: 'radar', phones: 'cellphone-link' };

/** What a subscription includes, in the colours of a `WavePanel`. */
export const BenefitList = () => {
  const { t } = useTranslation('subscription');

  return Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
    <View key={benefit} style={styles.benefit}>
      <Icon name={icon} size={20} color="panelAccent" />
      <Typography color="onPanel" style={styles.text}>
        {t(`offer.${benefit}`)}
      </Typography>
    </View>
  ));
};

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
