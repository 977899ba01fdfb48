import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import limits from '../../domain/limits.json';
import { useAndroidBack } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import {
  Banner,
  Button,
  Chip,
  Icon,
  ItemTable,
  Page,
  PageHeader,
  SectionHeader,
} from '../../widgets';
import { SessionCountsRow } from './SessionCountsRow';

const MIN_SOURCE_COUNT = 2;

/**
 * Lets the user choose among `sessions` those of one list that a new session starts from. With
 * none chosen, Select all takes the list of the newest.
 */
export const CombineSelection = ({ sessions, onClose }) => {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const [selectedIds, setSelectedIds] = useState([]);
  const selectedSessions = sessions.filter(({ id }) => selectedIds.includes(id));
  const canCombine = selectedSessions.length >= MIN_SOURCE_COUNT;
  const { listId } = selectedSessions[0] ?? sessions[0];
  const selectableIds = sessions
    .filter(session => session.listId === listId)
    .slice(0, limits.maxSourceSessionCount)
    .map(({ id }) => id);
  const isAllSelected = selectedSessions.length === selectableIds.length;
  useAndroidBack(onClose);

  const combineSessions = () => {
    const sourceSessionIds = selectedSessions.map(({ id }) => id);
    navigation.navigate(ROUTE.SCAN_SESSION, { sourceSessionIds });
  };

  const renderRow = session => {
    const isSelected = selectedIds.includes(session.id);
    const otherIds = selectedIds.filter(id => id !== session.id);
    return (
      <SessionCountsRow
        session={session}
        role="checkbox"
        aria-checked={isSelected}
        isDisabled={
          !isSelected &&
          (isAllSelected || (selectedSessions.length > 0 && session.listId !== listId))
        }
        onPress={() => setSelectedIds(isSelected ? otherIds : [...otherIds, session.id])}
        trailing={
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={isSelected ? 'accent' : 'textMuted'}
          />
        }
      />
    );
  };

  const header = (
    <>
      <Banner tone="extra" message={t('combine.message')} />
      <SectionHeader title={t('results:selection.count', { value: selectedSessions.length })}>
        <Button
          isCompact
          variant="text"
          label={t(isAllSelected ? 'results:selection.none' : 'results:selection.all')}
          onPress={() => setSelectedIds(isAllSelected ? [] : selectableIds)}
        />
      </SectionHeader>
    </>
  );

  return (
    <Page
      isScrollable={false}
      header={
        <PageHeader
          isRoot
          title={t('combine.title')}
          status={<Chip icon="close" label={t('common:actions.cancel')} onPress={onClose} />}
        />
      }
      primaryAction={
        <Button
          icon="call-merge"
          label={
            canCombine
              ? t('combine.confirm', { count: selectedSessions.length })
              : t('combine.choose')
          }
          isDisabled={!canCombine}
          onPress={combineSessions}
        />
      }
    >
      <ItemTable rows={sessions} renderRow={renderRow} getRowKey={({ id }) => id} header={header} />
    </Page>
  );
};
