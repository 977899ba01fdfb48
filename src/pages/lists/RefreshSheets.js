import { useTranslation } from 'react-i18next';

import { SOURCE_TYPE } from '../../domain/records';
import {
  BottomSheet,
  Button,
  Card,
  ErrorBanner,
  Icon,
  ListRow,
  ProgressSheet,
  Typography,
} from '../../widgets';
import { ListUpdateSheet } from '../../widgets/lists';

const LayoutChangeSummary = ({ list, layoutChange }) => {
  const { t } = useTranslation('lists');
  const { isSheetMissing, removedHeaders, addedHeaders } = layoutChange;

  if (isSheetMissing) {
    const sheetName = list.importOptions.sheetName ?? list.sourceRef;
    return <Typography color="textMuted">{t('layout.sheetMissing', { sheetName })}</Typography>;
  }
  return (
    <>
      <Typography color="textMuted">{t('layout.message')}</Typography>
      <Card hasRows>
        {removedHeaders.length > 0 ? (
          <ListRow
            leading={<Icon name="minus-circle" color="missing" />}
            title={t('layout.removed')}
            subtitle={removedHeaders.join(', ')}
            subtitleLineCount={3}
          />
        ) : null}
        {addedHeaders.length > 0 ? (
          <ListRow
            leading={<Icon name="plus-circle" color="matched" />}
            title={t('layout.added')}
            subtitle={addedHeaders.join(', ')}
            subtitleLineCount={3}
          />
        ) : null}
      </Card>
    </>
  );
};

/** One sheet for each outcome of `useListRefresh`. */
export const RefreshSheets = ({ list, refresh }) => {
  const { t } = useTranslation('lists');
  const { action, clearOutcome, pickFile } = refresh;
  const { isFileNeeded, source, update, layoutChange } = refresh.outcome;

  const otherFileButton =
    list.sourceType === SOURCE_TYPE.FILE ? (
      <Button variant="secondary" label={t('refresh.otherFile')} onPress={pickFile} />
    ) : null;

  return (
    <>
      <ProgressSheet
        action={action}
        title={t(`import:reading.${list.sourceType}`)}
        message={t('import:reading.message')}
        delayMs={0}
      />
      <BottomSheet
        isOpen={isFileNeeded}
        onClose={clearOutcome}
        icon="folder-open-outline"
        tone="accent"
        title={t('fileNeeded.title')}
        footer={<Button label={t('import:file.choose')} onPress={pickFile} />}
      >
        <Typography color="textMuted">
          {t('fileNeeded.message', { fileName: list.sourceRef })}
        </Typography>
      </BottomSheet>
      <BottomSheet
        isOpen={action.error}
        onClose={clearOutcome}
        icon="alert-circle-outline"
        tone="missing"
        title={t('refresh.failedTitle')}
        footer={
          <>
            <Button label={t('common:actions.retry')} onPress={refresh.readSavedSource} />
            {otherFileButton}
          </>
        }
      >
        <ErrorBanner error={action.error} />
        <Typography color="textMuted">{t('refresh.failedMessage')}</Typography>
      </BottomSheet>
      <BottomSheet
        isOpen={layoutChange}
        onClose={clearOutcome}
        icon="table-alert"
        tone="warning"
        title={t('layout.title')}
        footer={<Button label={t('remap.action')} onPress={() => refresh.openMapping(source)} />}
      >
        {layoutChange ? <LayoutChangeSummary list={list} layoutChange={layoutChange} /> : null}
      </BottomSheet>
      <BottomSheet
        isOpen={update?.hasChanges === false}
        onClose={clearOutcome}
        icon="check"
        tone="matched"
        title={t('unchanged.title')}
        footer={
          <>
            <Button label={t('common:actions.done')} onPress={clearOutcome} />
            {otherFileButton}
          </>
        }
      >
        <Typography color="textMuted">
          {t('unchanged.message', { fileName: source?.fileName })}
        </Typography>
      </BottomSheet>
      <ListUpdateSheet
        list={list}
        update={update?.hasChanges ? update : null}
        onClose={clearOutcome}
      />
    </>
  );
};
