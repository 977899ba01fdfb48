import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsNarrowScreen } from '../../hooks';
import { Typography } from '../../widgets';
import { BenefitList } from './BenefitList';
import { WavePanel } from './WavePanel';

export const OfferPanel = () => {
  const { t } = useTranslation('subscription');
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <WavePanel>
      <Typography
        role="heading"
        aria-level={2}
        variant={isNarrowScreen ? 'headline' : 'title'}
        color="onPanel"
        style={styles.title}
      >
        {t('offer.title')}
      </Typography>
      <BenefitList />
    </WavePanel>
  );
};

const styles = StyleSheet.create({
  title: { marginEnd: 44, marginBottom: 4 },
});
