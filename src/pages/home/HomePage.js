import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTE } from '../../navigation/routes';
import { selectFinishedSessions, selectStockLists } from '../../selectors/recordSelectors';
import { Button, Card, Page, PageHeader, SectionHeader, SessionRow } from '../../widgets';
import { ReaderChip } from '../../widgets/reader';
import { ReminderCards } from '../../widgets/reminders';
import { OpenSessionCard } from '../../widgets/scanning';
import { PendingPaymentBanner } from '../../widgets/subscription';
import { SyncIndicator } from '../../widgets/sync';
import { DeletedListNotices } from './DeletedListNotices';
import { FirstImportPrompt } from './FirstImportPrompt';
import { StockListSection } from './StockListSection';

const RECENT_SESSION_COUNT = 3;

export const HomePage = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const lists = useSelector(selectStockLists);
  const recentSessions = useSelector(selectFinishedSessions).slice(0, RECENT_SESSION_COUNT);

  const status = (
    <>
      <SyncIndicator />
      <ReaderChip />
    </>
  );

  return (
    <Page header={<PageHeader isRoot title={t('common:appName')} status={status} />}>
      <PendingPaymentBanner />
      <OpenSessionCard />
      <ReminderCards />
      <DeletedListNotices />
      {lists.length > 0 ? <StockListSection lists={lists} /> : <FirstImportPrompt />}
      {recentSessions.length > 0 ? (
        <>
          <SectionHeader title={t('recentSessions')}>
            <Button
              isCompact
              variant="text"
              label={t('seeAll')}
              onPress={() => navigation.navigate(ROUTE.SESSIONS, { listId: null })}
            />
          </SectionHeader>
          <Card hasRows>
            {recentSessions.map(session => (
              <SessionRow
                key={session.id}
                session={session}
                onPress={() => navigation.navigate(ROUTE.RESULTS, { sessionId: session.id })}
              />
            ))}
          </Card>
        </>
      ) : null}
    </Page>
  );
};
