import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDisclosure, useServices } from '../../hooks';
import { Button, Card, IconTile, Page, PageHeader, Typography } from '../../widgets';
import { ManageSubscriptionButton } from '../../widgets/subscription';
import { DeleteAccountSheet } from './DeleteAccountSheet';

const ConsequenceCard = ({ name, icon, tone, children }) => {
  const { t } = useTranslation('auth');

  return (
    <Card style={styles.card}>
      <IconTile name={icon} tone={tone} />
      <View style={styles.cardText}>
        <Typography variant="bodyStrong">{t(`deletion.${name}.title`)}</Typography>
        <Typography size={14} color="textMuted">
          {t(`deletion.${name}.message`)}
        </Typography>
        {children}
      </View>
    </Card>
  );
};

export const DeleteAccountPage = () => {
  const { t } = useTranslation('auth');
  const { email } = useServices().account;
  const sheet = useDisclosure();

  return (
    <Page
      header={<PageHeader title={t('deletion.title')} subtitle={email} />}
      primaryAction={<Button variant="danger" label={t('deletion.title')} onPress={sheet.open} />}
    >
      <ConsequenceCard name="removed" icon="delete-outline" tone="missing" />
      <ConsequenceCard name="kept" icon="file-check-outline" tone="matched" />
      <ConsequenceCard name="billing" icon="credit-card-outline" tone="warning">
        <ManageSubscriptionButton isCompact style={styles.link} />
      </ConsequenceCard>
      <DeleteAccountSheet isOpen={sheet.isOpen} onClose={sheet.close} email={email} />
    </Page>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12 },
  cardText: { flex: 1, alignItems: 'flex-start', gap: 2 },
  link: { marginBottom: -10 },
});
