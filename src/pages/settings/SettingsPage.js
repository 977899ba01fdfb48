import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDisclosure, useServices } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import {
  Card,
  IconTile,
  ListRow,
  Logo,
  Page,
  PageHeader,
  SectionHeader,
  Typography,
} from '../../widgets';
import { ReaderSettingsRow } from '../../widgets/reader';
import { SubscriptionSettingsRow } from '../../widgets/subscription';
import { SyncSettingsRow } from '../../widgets/sync';
import { DisplayCard } from './DisplayCard';
import { SignOutSheet } from './SignOutSheet';

export const SettingsPage = () => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { account, configuration } = useServices();
  const signOutSheet = useDisclosure();

  return (
    <Page header={<PageHeader isRoot title={t('title')} />}>
      <Card hasRows>
        <ListRow
          leading={<IconTile name="storefront-outline" tone="accent" />}
          title={t('signedIn')}
          subtitle={account.email}
        />
        <SubscriptionSettingsRow />
        <SyncSettingsRow />
      </Card>

      <SectionHeader title={t('display')} />
      <DisplayCard />

      <SectionHeader title={t('scanning')} />
      <Card hasRows>
        <ReaderSettingsRow />
        <ListRow
          leading={<IconTile name="book-open-variant-outline" />}
          title={t('guide')}
          subtitle={t('guideSummary')}
          onPress={() => navigation.navigate(ROUTE.GUIDE)}
        />
      </Card>

      <SectionHeader title={t('account')} />
      <Card hasRows>
        <ListRow
          leading={<IconTile name="logout" />}
          title={t('signOut.action')}
          trailing={null}
          onPress={signOutSheet.open}
        />
        <ListRow
          leading={<IconTile name="account-remove-outline" tone="missing" />}
          title={t('deleteAccount')}
          titleColor="missing"
          onPress={() => navigation.navigate(ROUTE.DELETE_ACCOUNT)}
        />
      </Card>

      <View style={styles.about}>
        <Logo size={32} />
        <Typography variant="caption" color="textMuted">
          {t('version', { version: configuration.appVersion })}
        </Typography>
      </View>
      <SignOutSheet isOpen={signOutSheet.isOpen} onClose={signOutSheet.close} />
    </Page>
  );
};

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: 8, paddingTop: 12 },
});
