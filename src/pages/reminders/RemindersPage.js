import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTE } from '../../navigation/routes';
import { selectStockLists } from '../../selectors/recordSelectors';
import { selectReminderEntries } from '../../selectors/reminderSelectors';
import { Button, Card, EmptyState, Page, PageHeader } from '../../widgets';
import { SyncIndicator } from '../../widgets/sync';
import { NotificationCard } from './NotificationCard';
import { ReminderRow } from './ReminderRow';

export const RemindersPage = () => {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const entries = useSelector(selectReminderEntries);
  const hasLists = useSelector(selectStockLists).length > 0;

  const header = <PageHeader isRoot title={t('title')} status={<SyncIndicator />} />;
  const createButton = (
    <Button
      icon="plus"
      label={t('newReminder')}
      onPress={() => navigation.navigate(ROUTE.REMINDER_FORM, {})}
    />
  );
  const importButton = (
    <Button
      icon="tray-arrow-down"
      label={t('empty.import')}
      onPress={() => navigation.navigate(ROUTE.IMPORT)}
    />
  );

  if (entries.length === 0) {
    return (
      <Page header={header}>
        <NotificationCard />
        <EmptyState
          icon="bell-ring-outline"
          title={t('empty.title')}
          message={t(hasLists ? 'empty.message' : 'empty.noListMessage')}
        >
          {hasLists ? createButton : importButton}
        </EmptyState>
      </Page>
    );
  }

  return (
    <Page header={header} primaryAction={createButton}>
      <NotificationCard />
      <Card hasRows>
        {entries.map(entry => (
          <ReminderRow key={entry.reminder.id} {...entry} />
        ))}
      </Card>
    </Page>
  );
};
