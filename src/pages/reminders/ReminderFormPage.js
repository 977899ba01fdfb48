import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { saveReminder } from '../../actions/reminderActions';
import { WHOLE_FILE_FILTER } from '../../domain/filter';
import { getNextOccurrence } from '../../domain/reminderSchedule';
import {
  useAsyncAction,
  useDiscardGuard,
  useDisclosure,
  useFormatters,
  useServices,
  useToast,
} from '../../hooks';
import { selectStockLists } from '../../selectors/recordSelectors';
import { selectReminder } from '../../selectors/reminderSelectors';
import {
  Button,
  ConfirmSheet,
  DiscardChangesSheet,
  Dropdown,
  ErrorBanner,
  FormField,
  IconButton,
  Page,
  PageHeader,
} from '../../widgets';
import { SyncRefusalBanner } from '../../widgets/sync';
import { FilterField } from './FilterField';
import { buildInitialValues, validateValues } from './reminderValues';
import { ScheduleFields } from './ScheduleFields';

export const ReminderFormPage = ({ navigation, route }) => {
  const { t } = useTranslation('reminders');
  const { clock, database } = useServices();
  const { formatDateTime, formatListSize } = useFormatters();
  const dispatch = useDispatch();
  const showToast = useToast();
  const saving = useAsyncAction();
  const deleteSheet = useDisclosure();
  const [isFinished, setIsFinished] = useState(false);
  const { reminderId } = route.params;
  const reminder = useSelector(state => selectReminder(state, reminderId));
  const lists = useSelector(selectStockLists);
  const [initialValues] = useState(() =>
    buildInitialValues({ reminder, listId: lists[0]?.id, now: clock.getTime() })
  );

  const closeWithToast = message => {
    showToast(message, { isRaised: true });
    setIsFinished(true);
  };

  const saveAndClose = async values => {
    // A deletion wins over an edit in sync, so a reminder deleted meanwhile gets a new ID.
    const saved = await dispatch(saveReminder({ ...values, id: reminder?.id }, initialValues));
    const nextTime = saved.enabled ? getNextOccurrence(saved, clock.getTime()) : null;
    const time = nextTime && formatDateTime(nextTime, { isInline: true });
    closeWithToast(time ? t('form.saved', { time }) : t('form.savedOff'));
  };

  const form = useFormik({
    initialValues,
    validate: values => validateValues(values, clock.getTime()),
    onSubmit: values => saving.run(() => saveAndClose(values)),
  });
  const discardGuard = useDiscardGuard(form.dirty && !isFinished);
  const list = lists.find(({ id }) => id === form.values.listId);

  useEffect(() => {
    // The page has lost focus if the user pressed Back during the write.
    if (isFinished && navigation.isFocused()) navigation.goBack();
  }, [isFinished, navigation]);

  const deleteAndClose = async () => {
    await database.deleteReminder(reminderId);
    closeWithToast(t('delete.done'));
  };

  const submitForm = () => {
    // On a small phone, the error beside the field can be below the visible area.
    const [errorKey] = Object.values(validateValues(form.values, clock.getTime()));
    if (errorKey) showToast(t(errorKey), { isError: true });
    form.submitForm();
  };

  const changeList = listId => {
    if (listId !== list?.id) form.setValues({ ...form.values, listId, filter: WHOLE_FILE_FILTER });
  };

  const deleteButton = (
    <IconButton icon="delete-outline" label={t('delete.action')} onPress={deleteSheet.open} />
  );

  return (
    <Page
      header={
        <PageHeader
          title={t(reminderId ? 'editReminder' : 'newReminder')}
          actions={reminder ? deleteButton : null}
        />
      }
      primaryAction={
        <Button
          label={t('form.save')}
          isDisabled={!list}
          isLoading={saving.isRunning}
          onPress={submitForm}
        />
      }
      contentStyle={styles.content}
    >
      <ErrorBanner error={saving.error} />
      {reminderId ? <SyncRefusalBanner recordId={reminderId} /> : null}
      <FormField label={t('form.list')} error={list ? null : t('form.listDeleted')}>
        <Dropdown
          label={t('form.list')}
          placeholder={t('form.chooseList')}
          options={lists.map(option => ({
            value: option.id,
            label: option.name,
            description: formatListSize(option),
          }))}
          value={form.values.listId}
          onChange={changeList}
        />
      </FormField>
      {list ? (
        <FilterField
          key={list.id}
          list={list}
          filter={form.values.filter}
          onChange={filter => form.setFieldValue('filter', filter)}
        />
      ) : null}
      <ScheduleFields form={form} />
      <ConfirmSheet
        isDestructive
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        onConfirm={deleteAndClose}
        icon="delete-outline"
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
      />
      <DiscardChangesSheet {...discardGuard.sheetProps} />
    </Page>
  );
};

const styles = StyleSheet.create({
  content: { gap: 20 },
});
