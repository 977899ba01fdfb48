import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countCategories } from '../../domain/classification';
import { NOTE_REASON } from '../../domain/records';
import { useAsyncAction, useDisclosure, useErrorToast, useServices, useToast } from '../../hooks';
import { BottomSheet, DiscardChangesSheet, ErrorBanner } from '../../widgets';
import { NoteReasons } from './NoteReasons';
import { NoteTextForm } from './NoteTextForm';

const STEP = { REASONS: 'reasons', TEXT: 'text', EDITED_TEXT: 'editedText' };

/** Gives `rows`, which share a category, one note or none. It is open while there are `rows`. */
export const NoteSheet = ({ session, rows, onClose, onSaved }) => {
  const { t } = useTranslation('results');
  const { resultRepository } = useServices();
  const showToast = useToast();
  const showError = useErrorToast();
  const action = useAsyncAction();
  const discardSheet = useDisclosure();
  const [step, setStep] = useState(STEP.REASONS);
  const [choice, setChoice] = useState(null);

  const undoChange = change => resultRepository.applyNoteChange(change).catch(showError);

  const saveNote = ({ reason, text, unitCount }) =>
    action.run(async options => {
      const epcs = rows.map(row => row.epc);
      const reverseChange = await resultRepository.setNotes(
        session,
        { epcs, reason, text, unitCount },
        options
      );
      setStep(STEP.REASONS);
      onSaved();
      showToast(t(reason ? 'notes.saved' : 'notes.removed', { count: epcs.length }), {
        action: { label: t('common:actions.undo'), onPress: () => undoChange(reverseChange) },
      });
    });

  const chooseReason = newChoice => {
    setChoice(newChoice);
    if (newChoice.reason === NOTE_REASON.OTHER) setStep(STEP.TEXT);
    else saveNote(newChoice);
  };

  const closeSheet = () => {
    action.clearError();
    setStep(STEP.REASONS);
    onClose();
  };
  const requestClose = step === STEP.EDITED_TEXT ? discardSheet.open : closeSheet;

  const renderContent = () =>
    step === STEP.REASONS ? (
      <NoteReasons rows={rows} isSaving={action.isRunning} onChoose={chooseReason} />
    ) : (
      <NoteTextForm
        initialText={rows.length === 1 ? rows[0].note?.text : null}
        isSaving={action.isRunning}
        onSave={text => saveNote({ ...choice, text })}
        onEdit={() => setStep(STEP.EDITED_TEXT)}
        onCancel={requestClose}
      />
    );

  return (
    <>
      <BottomSheet
        isOpen={Boolean(rows)}
        onClose={requestClose}
        title={
          rows
            ? t(`notes.titles.${rows[0].category}`, {
                count: countCategories(rows)[rows[0].category],
              })
            : null
        }
      >
        <ErrorBanner error={action.error} />
        {rows ? renderContent() : null}
      </BottomSheet>
      <DiscardChangesSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        onDiscard={closeSheet}
      />
    </>
  );
};
