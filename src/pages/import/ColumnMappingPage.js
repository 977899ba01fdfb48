import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import limits from '../../domain/limits.json';
import { TAG_ENCODING } from '../../domain/tagEncoding';
import {
  useAsyncAction,
  useDiscardGuard,
  useInitialImportDraft,
  useServices,
  useToast,
} from '../../hooks';
import { cleanListName, getDefaultListName, listUnmappedFields } from '../../importer';
import { ROUTE } from '../../navigation/routes';
import { selectStockList, selectStockLists } from '../../selectors/recordSelectors';
import {
  Banner,
  BottomSheet,
  Button,
  DiscardChangesSheet,
  ErrorBanner,
  LoadingState,
  Page,
  PageHeader,
  ProgressSheet,
  TextField,
} from '../../widgets';
import { ListUpdateSheet, useIssuesPage, ValidationSummary } from '../../widgets/lists';
import { DecimalMarkQuestion } from './DecimalMarkQuestion';
import { MappingFields } from './MappingFields';
import { TagEncodingOffer } from './TagEncodingOffer';
import { useMappingForm } from './useMappingForm';

const ValidationStatus = ({ form, sourceName }) => {
  const { t } = useTranslation('import');
  const openIssues = useIssuesPage(sourceName);
  const [unmappedField] = listUnmappedFields(form.choices.mapping);

  if (unmappedField)
    return (
      <Banner
        message={t(`mapping.unmapped.${unmappedField}`, { context: form.choices.tagEncoding })}
      />
    );
  if (form.error) return <ErrorBanner error={form.error} />;
  if (!form.result || form.progress !== null) {
    return <LoadingState message={t('mapping.checking')} progress={form.progress} />;
  }
  return (
    <ValidationSummary
      result={form.result}
      skipZeroQty={form.choices.skipZeroQty}
      onChangeSkipZeroQty={skipZeroQty => form.changeChoices({ skipZeroQty })}
      onAddZeros={() => form.changeTagEncoding(TAG_ENCODING.NUMBER)}
      onOpenIssues={openIssues}
    />
  );
};

/** Saves the import draft as a new list, or as the next version of `route.params.listId`. */
export const ColumnMappingPage = ({ navigation, route }) => {
  const { t } = useTranslation('import');
  const { listRepository } = useServices();
  const showToast = useToast();
  const { source, table } = useInitialImportDraft();
  const list = useSelector(state => selectStockList(state, route.params?.listId));
  const takenNames = useSelector(selectStockLists).map(({ name }) => name);
  const form = useMappingForm({ source, table }, list);
  const saving = useAsyncAction();
  const [defaultName] = useState(() =>
    getDefaultListName(source.fileName, source.readAt, takenNames)
  );
  const [name, setName] = useState(defaultName);
  const [update, setUpdate] = useState(null);
  const discardGuard = useDiscardGuard(form.hasChanges || name !== defaultName);

  const saveList = async options => {
    const listName = cleanListName(name) || defaultName;
    const savedList = await listRepository.createList(listName, form.version, options);
    showToast(t('mapping.saved'));
    discardGuard.allowClose();
    navigation.popToTop();
    navigation.navigate(ROUTE.LIST_DETAIL, { listId: savedList.id });
  };

  const reviewChanges = async options =>
    setUpdate(await listRepository.planUpdate(list, form.version, options));

  const submitForm = () => saving.run(list ? reviewChanges : saveList);

  const closeImport = () => {
    discardGuard.allowClose();
    // Closes this page and Import. List detail or Results opened them.
    navigation.pop(2);
  };

  const saveLabel = form.version
    ? t('mapping.save', { count: form.result.items.length })
    : t('common:actions.save');
  const sheetName = table.sheet.name;

  return (
    <Page
      header={
        <PageHeader
          title={t('mapping.title')}
          subtitle={t(sheetName ? 'steps.mappingOfSheet' : 'steps.mapping', { sheetName })}
        />
      }
      primaryAction={
        <Button
          label={list ? t('mapping.review') : saveLabel}
          isDisabled={!form.version}
          isLoading={saving.isRunning}
          onPress={submitForm}
        />
      }
    >
      {/* Above the fields, so that a small phone shows it without a scroll. */}
      {form.result?.ambiguousNumber ? (
        <DecimalMarkQuestion
          number={form.result.ambiguousNumber}
          decimalMark={form.choices.decimalMark}
          onChange={decimalMark => form.changeChoices({ decimalMark })}
        />
      ) : null}
      {form.result ? (
        <TagEncodingOffer result={form.result} onChange={form.changeTagEncoding} />
      ) : null}
      <MappingFields
        table={table}
        choices={form.choices}
        onChange={form.mapField}
        onChangeTagEncoding={form.changeTagEncoding}
      />
      <ValidationStatus form={form} sourceName={source.fileName} />
      {list ? (
        <ListUpdateSheet
          list={list}
          update={update}
          onClose={() => setUpdate(null)}
          onUpdated={closeImport}
        />
      ) : (
        <TextField
          label={t('lists:name.label')}
          placeholder={defaultName}
          value={name}
          onChangeText={setName}
          maxLength={limits.maxListNameLength}
          enterKeyHint="done"
        />
      )}
      <ProgressSheet
        action={saving}
        title={t(list ? 'lists:refresh.comparing' : 'mapping.saving')}
        message={t('mapping.wait')}
      />
      <BottomSheet
        isOpen={saving.error}
        onClose={saving.clearError}
        icon="alert-circle-outline"
        tone="missing"
        title={t('mapping.notSaved')}
        footer={<Button label={t('common:actions.retry')} onPress={submitForm} />}
      >
        <ErrorBanner error={saving.error} />
      </BottomSheet>
      <DiscardChangesSheet {...discardGuard.sheetProps} />
    </Page>
  );
};
