import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildCsvFile, buildReportFile } from '../../exporter';
import { useDisclosure, useIsNarrowScreen } from '../../hooks';
import { loadRemovedRows } from '../../results';
import { Button, Page, ProgressSheet } from '../../widgets';
import { NoteSheet } from './NoteSheet';
import { ResultList } from './ResultList';
import { ShareSheet } from './ShareSheet';
import { useExportSource } from './useExportSource';
import { useResultExport } from './useResultExport';
import { useResultHints } from './useResultHints';
import { useRowSelection } from './useRowSelection';

const NO_ROWS = [];

/** The page once its rows are in memory: the list, the exports and the editing of notes. */
export const LoadedResults = ({ session, results, totals, header }) => {
  const { t } = useTranslation('results');
  const removedRows =
    useResultHints(loadRemovedRows, { session, results, isNeeded: true }) ?? NO_ROWS;
  const exportSource = useExportSource(session, results, removedRows);
  const { shareFile, writing } = useResultExport(exportSource);
  const isNarrowScreen = useIsNarrowScreen();
  const shareSheet = useDisclosure();
  const selection = useRowSelection();
  const [rowsToNote, setRowsToNote] = useState(null);

  const finishNoting = () => {
    setRowsToNote(null);
    selection.stop();
  };

  const exportActions = {
    primaryAction: (
      <Button icon="share-variant" label={t('common:actions.share')} onPress={shareSheet.open} />
    ),
    secondaryAction: (
      <Button
        variant="secondary"
        icon={isNarrowScreen ? null : 'file-export-outline'}
        label={t('export.csv')}
        onPress={() => shareFile(buildCsvFile)}
      />
    ),
  };
  const selectionActions = {
    primaryAction: (
      <Button
        icon="note-edit-outline"
        label={t('notes.addToSelected', { value: selection.epcs.size })}
        isDisabled={selection.epcs.size === 0}
        onPress={() => setRowsToNote(results.filter(row => selection.epcs.has(row.epc)))}
      />
    ),
    secondaryAction: (
      <Button variant="secondary" label={t('common:actions.cancel')} onPress={selection.stop} />
    ),
  };

  return (
    <Page
      header={header}
      isScrollable={false}
      {...(selection.isActive ? selectionActions : exportActions)}
    >
      <ResultList
        session={session}
        results={results}
        removedRows={removedRows}
        totals={totals}
        selection={selection}
        onEditNotes={setRowsToNote}
      />
      <NoteSheet
        session={session}
        rows={rowsToNote}
        onClose={() => setRowsToNote(null)}
        onSaved={finishNoting}
      />
      <ShareSheet
        source={exportSource}
        isOpen={shareSheet.isOpen}
        onClose={shareSheet.close}
        onShareReport={() => shareFile(buildReportFile)}
      />
      <ProgressSheet action={writing} title={t('export.title')} message={t('export.progress')} />
    </Page>
  );
};
