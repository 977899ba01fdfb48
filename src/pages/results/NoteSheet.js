import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { applyNoteChange, setTagNotes } from '../../actions/tagNoteActions';
import { NOTE_REASON } from '../../domain/records';
import { useAsyncAction, useErrorToast, useToast } from '../../hooks';
import { BottomSheet, ErrorBanner } from '../../widgets';
import { NoteReasons } from './NoteReasons';
import { NoteTextForm } from './NoteTextForm';

/** Gives `rows`, which share a category, one note or none. It is open while there are `rows`. */
export const NoteSheet = ({ session, rows, onClose, onSaved }) => {
  const { t } = useTranslation('results');
  const dispatch = useDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const action = useAsyncAction();
  const [isWriting, setIsWriting] = useState(false);

  const undoChange = change => dispatch(applyNoteChange(change)).catch(showError);

  const saveNote = (reason, text) =>
    action.run(async () => {
      const epcs = rows.map(row => row.epc);
      const reverseChange = await dispatch(setTagNotes({ session, epcs, reason, text }));
      setIsWriting(false);
      onSaved();
      showToast(t(reason ? 'notes.saved' : 'notes.removed', { count: epcs.length }), {
        action: { label: t('common:actions.undo'), onPress: () => undoChange(reverseChange) },
      });
    });

  const chooseReason = reason =>
    reason === NOTE_REASON.OTHER ? setIsWriting(true) : saveNote(reason);

  const close = () => {
    action.clearError();
    onClose();
  };

  const renderContent = () =>
    isWriting ? (
      <NoteTextForm
        initialText={rows.length === 1 ? rows[0].note?.text : null}
        isSaving={action.isRunning}
        onSave={text => saveNote(NOTE_REASON.OTHER, text)}
        onCancel={() => setIsWriting(false)}
      />
    ) : (
      <NoteReasons rows={rows} isSaving={action.isRunning} onChoose={chooseReason} />
    );

  return (
    <BottomSheet
      isOpen={Boolean(rows)}
      // A stray press outside the sheet must not discard typed text.
      onClose={isWriting ? undefined : close}
      title={rows ? t(`notes.titles.${rows[0].category}`, { count: rows.length }) : null}
    >
      <ErrorBanner error={action.error} />
      {rows ? renderContent() : null}
    </BottomSheet>
  );
};
