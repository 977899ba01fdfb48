import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import limits from '../../domain/limits.json';
import { useAsyncAction, useDisclosure, useServices, useToast } from '../../hooks';
import { cleanListName, isListNameTaken } from '../../importer';
import { selectStockLists } from '../../selectors/recordSelectors';
import { BottomSheet, Button, DiscardChangesSheet, ErrorBanner, TextField } from '../../widgets';

const findNameError = (name, takenNames) => {
  if (!name) return 'name.empty';
  return isListNameTaken(name, takenNames) ? 'name.taken' : null;
};

const RenameForm = ({ list, initialName, onChange, onRenamed }) => {
  const { t } = useTranslation('lists');
  const { listRepository } = useServices();
  const showToast = useToast();
  const saving = useAsyncAction();
  const [name, setName] = useState(initialName);
  const takenNames = useSelector(selectStockLists)
    .filter(({ id }) => id !== list.id)
    .map(otherList => otherList.name);
  const errorKey = findNameError(cleanListName(name), takenNames);

  const changeName = text => {
    setName(text);
    onChange(text);
  };

  const saveName = () => {
    if (errorKey) return;
    saving.run(async () => {
      await listRepository.renameList(list.id, name);
      showToast(t('rename.done'));
      onRenamed();
    });
  };

  return (
    <>
      <TextField
        label={t('name.label')}
        value={name}
        error={errorKey ? t(errorKey) : null}
        onChangeText={changeName}
        onSubmitEditing={saveName}
        maxLength={limits.maxListNameLength}
        enterKeyHint="done"
      />
      <ErrorBanner error={saving.error} />
      <Button
        label={t('common:actions.save')}
        isDisabled={errorKey !== null}
        isLoading={saving.isRunning}
        onPress={saveName}
      />
    </>
  );
};

export const RenameSheet = ({ list, isOpen, onClose }) => {
  const { t } = useTranslation('lists');
  const discardSheet = useDisclosure();
  // The form unmounts while the discard question shows, so this holds a copy of its text.
  const [typedName, setTypedName] = useState(null);
  const name = typedName ?? list.name;

  const closeSheet = () => {
    setTypedName(null);
    onClose();
  };

  return (
    <>
      <BottomSheet
        isOpen={discardSheet.isOpen ? false : isOpen}
        onClose={name === list.name ? closeSheet : discardSheet.open}
        title={t('rename.title')}
      >
        <RenameForm list={list} initialName={name} onChange={setTypedName} onRenamed={closeSheet} />
      </BottomSheet>
      <DiscardChangesSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        onDiscard={closeSheet}
      />
    </>
  );
};
