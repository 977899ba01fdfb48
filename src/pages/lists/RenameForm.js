import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { renameStockList } from '../../actions/listActions';
import limits from '../../domain/limits.json';
import { useAsyncAction, useToast } from '../../hooks';
import { cleanListName, isListNameTaken } from '../../importer';
import { selectStockLists } from '../../selectors/recordSelectors';
import { Button, ErrorBanner, TextField } from '../../widgets';

const findNameError = (name, takenNames) => {
  if (!name) return 'name.empty';
  return isListNameTaken(name, takenNames) ? 'name.taken' : null;
};

export const RenameForm = ({ list, onRenamed }) => {
  const { t } = useTranslation('lists');
  const dispatch = useDispatch();
  const showToast = useToast();
  const saving = useAsyncAction();
  const [name, setName] = useState(list.name);
  const takenNames = useSelector(selectStockLists)
    .filter(({ id }) => id !== list.id)
    .map(otherList => otherList.name);
  const errorKey = findNameError(cleanListName(name), takenNames);

  const saveName = () => {
    if (errorKey) return;
    saving.run(async () => {
      await dispatch(renameStockList(list.id, name));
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
        onChangeText={setName}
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
