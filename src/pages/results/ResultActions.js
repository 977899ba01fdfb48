import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CATEGORY } from '../../domain/classification';
import { canHoldNote } from '../../domain/tagNotes';
import { useErrorToast, useServices, useToast } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { Button, FindItemButton, IconButton } from '../../widgets';

/** The search for a misplaced item records nothing, so it needs no editable session. */
export const hasActions = ({ category, foundManually, isMisplaced }, isEditable) =>
  isMisplaced || (isEditable && (foundManually || canHoldNote(category)));

const UndoButton = ({ sessionId, epc }) => {
  const { t } = useTranslation('results');
  const { resultRepository } = useServices();
  const showToast = useToast();
  const showError = useErrorToast();

  const undoFind = () =>
    resultRepository
      .undoFound(sessionId, epc)
      .then(() => showToast(t('manualFindUndone')), showError);

  return (
    <Button isCompact variant="secondary" label={t('common:actions.undo')} onPress={undoFind} />
  );
};

/** The buttons of a row that `hasActions`. */
export const ResultActions = ({ result, sessionId, scope, onEditNote }) => {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const { category, epc, foundManually, isMisplaced, note } = result;

  if (isMisplaced) {
    return <FindItemButton onPress={() => navigation.navigate(ROUTE.FIND_TAG, { item: result })} />;
  }
  if (foundManually) return <UndoButton sessionId={sessionId} epc={epc} />;

  return (
    <>
      <IconButton
        icon={note ? 'note-edit-outline' : 'note-plus-outline'}
        size={22}
        color="accent"
        label={t(note ? 'notes.editOne' : 'notes.addOne')}
        onPress={onEditNote}
      />
      {category === CATEGORY.MISSING ? (
        <FindItemButton
          hasIcon={false}
          onPress={() => navigation.navigate(ROUTE.FIND_ITEM, { sessionId, epc, scope })}
        />
      ) : null}
    </>
  );
};
