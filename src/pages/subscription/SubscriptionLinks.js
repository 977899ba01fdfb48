import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, LegalLinks } from '../../widgets';
import { ManageSubscriptionButton } from '../../widgets/subscription';

/** @param {{ hasManageLink: boolean }} props False when Manage is the page's primary action. */
export const SubscriptionLinks = ({ purchases, hasManageLink }) => {
  const { t } = useTranslation('subscription');

  return (
    <View style={styles.links}>
      <View style={styles.row}>
        <Button
          isCompact
          variant="text"
          icon="restore"
          label={t('restore')}
          isLoading={purchases.isRestoring}
          isDisabled={purchases.isPurchasing}
          onPress={purchases.startRestore}
        />
        {hasManageLink ? <ManageSubscriptionButton isCompact /> : null}
      </View>
      <LegalLinks />
    </View>
  );
};

const styles = StyleSheet.create({
  // The touch targets of the last row extend into the page's bottom margin.
  links: { marginTop: 'auto', marginBottom: -12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 20 },
});
