import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isWholeFile } from '../../domain/filter';
import { useDisclosure, useFormatters, useListName } from '../../hooks';
import { selectScanSession } from '../../selectors/recordSelectors';
import { Button, EmptyState, IconButton, MenuSheet, Page, PageHeader } from '../../widgets';
import { DeleteSessionSheet } from '../../widgets/scanning';
import { LoadedResults } from './LoadedResults';
import { PendingResults } from './PendingResults';
import { useSessionResults } from './useSessionResults';

// The header truncates its subtitle, so a longer list name goes after the audit label.
const MAX_LEADING_NAME_LENGTH = 30;

const formatSubtitle = (listName, auditLabel) =>
  listName.length > MAX_LEADING_NAME_LENGTH
    ? `${auditLabel} · ${listName}`
    : `${listName} · ${auditLabel}`;

const SessionResults = ({ session, header }) => {
  const loader = useSessionResults(session);
  const pageProps = { session, header };

  return loader.data ? (
    <LoadedResults {...pageProps} results={loader.data.results} totals={loader.data.totals} />
  ) : (
    <PendingResults {...pageProps} loader={loader} />
  );
};

/** Route parameters: `sessionId`, and `isReadOnly` when the history opens the page. */
export const ResultsPage = ({ route }) => {
  const { sessionId } = route.params;
  const { t } = useTranslation('results');
  const { formatAuditLabel } = useFormatters();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const deleteSheet = useDisclosure();

  // The header and the closing delete sheet still describe a session after it is deleted.
  const storedSession = useSelector(state => selectScanSession(state, sessionId));
  const [initialSession] = useState(storedSession);
  const session = storedSession ?? initialSession;
  const { filter } = session;
  const listName = useListName(session);

  const menuButton = (
    <IconButton icon="dots-vertical" label={t('common:actions.more')} onPress={menu.open} />
  );
  const header = (
    <PageHeader
      title={t('title')}
      subtitle={isWholeFile(filter) ? formatSubtitle(listName, formatAuditLabel(filter)) : listName}
      actions={storedSession ? menuButton : null}
    />
  );
  const deleteCommand = {
    icon: 'trash-can-outline',
    label: t('common:actions.delete'),
    isDestructive: true,
    onPress: deleteSheet.open,
  };

  return (
    <>
      {storedSession ? (
        <SessionResults key={sessionId} session={session} header={header} />
      ) : (
        <Page header={header}>
          <EmptyState
            icon="trash-can-outline"
            title={t('deleted.title')}
            message={t('deleted.message')}
          >
            <Button label={t('common:actions.close')} onPress={() => navigation.goBack()} />
          </EmptyState>
        </Page>
      )}
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t('menuTitle')}
        commands={[deleteCommand]}
      />
      <DeleteSessionSheet
        session={session}
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        onDeleted={() => navigation.pop()}
      />
    </>
  );
};
