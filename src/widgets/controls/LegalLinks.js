import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks';
import { Button } from './Button';

/** Links to the terms of service and the privacy policy. */
export const LegalLinks = () => {
  const { t } = useTranslation('auth');
  const { configuration, links } = useServices();

  const renderLink = (label, url) => (
    <Button isCompact role="link" variant="text" label={label} onPress={() => links.openUrl(url)} />
  );

  return (
    <View style={styles.links}>
      {renderLink(t('legal.terms'), configuration.termsUrl)}
      {renderLink(t('legal.privacy'), configuration.privacyUrl)}
    </View>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 24 },
});
