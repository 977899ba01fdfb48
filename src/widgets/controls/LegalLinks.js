import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks';
import { LinkButton } from './LinkButton';

/** Links to the terms of service and the privacy policy. */
export const LegalLinks = () => {
  const { t } = useTranslation('auth');
  const { configuration } = useServices();

  return (
    <View style={styles.links}>
      <LinkButton isCompact label={t('legal.terms')} url={configuration.termsUrl} />
      <LinkButton isCompact label={t('legal.privacy')} url={configuration.privacyUrl} />
    </View>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 24 },
});
