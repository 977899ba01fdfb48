import { useTranslation } from 'react-i18next';

import { SOURCE_TYPE } from '../../domain/records';
import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';
import { ErrorBanner } from '../feedback/ErrorBanner';
import { Card } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { BottomSheet } from '../sheets/BottomSheet';
import { ProgressSheet } from '../sheets/ProgressSheet';
import { ListUpdateSheet } from './ListUpdateSheet';
import { useIssuesPage } from './useIssuesPage';
import { ValidationSummary } from './ValidationSummary';

const LayoutChangeSummary = ({ list, layoutChange }) => {
  const { t } = useTranslation('lists');
  const { kind, removedHeaders, addedHeaders, numberText } = layoutChange;
  const sheetName = list.importOptions.sheetName ?? list.sourceRef;
  const message = (
    <Typography color="textMuted">
      {t(`layout.${kind}.message`, { sheetName, numberText })}
    </Typography>
  );

  if (kind !== 'headers') return message;
  return (
    <>
      {message}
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

/**
 * One sheet for each outcome of `useListRefresh`.
 *
 * @param {object} props
 * @param {() => void} [props.onUpdated] Runs once the changes are saved.
 * @param {() => void} [props.onContinue] Offers the next step for a source without changes.
 */
export const RefreshSheets = ({ list, refresh, onUpdated, onContinue }) => {
  const { t } = useTranslation('lists');
  const { action, clearOutcome, isFilePicked, pickFile } = refresh;
  const { isFileNeeded, source, update, layoutChange } = refresh.outcome;
  const openIssues = useIssuesPage(source?.fileName);

  const confirmUnchanged = () => {
    clearOutcome();
    onContinue?.();
  };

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
            <Button
              label={t(isFilePicked ? 'refresh.otherFile' : 'common:actions.retry')}
              onPress={refresh.retryAttempt}
            />
            {isFilePicked ? null : otherFileButton}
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
        title={t(`layout.${layoutChange?.kind ?? 'headers'}.title`)}
        footer={
          <>
            <Button label={t('remap.action')} onPress={() => refresh.openMapping(source)} />
            {otherFileButton}
          </>
        }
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
            <Button
              label={t(onContinue ? 'common:actions.continue' : 'common:actions.done')}
              onPress={confirmUnchanged}
            />
            {otherFileButton}
          </>
        }
      >
        <Typography color="textMuted">
          {t('unchanged.message', { fileName: source?.fileName })}
        </Typography>
        {update ? (
          <ValidationSummary
            result={update.version.result}
            skipZeroQty={update.version.choices.skipZeroQty}
            onOpenIssues={openIssues}
          />
        ) : null}
      </BottomSheet>
      <ListUpdateSheet
        list={list}
        update={update?.hasChanges ? update : null}
        onClose={clearOutcome}
        onUpdated={onUpdated}
      />
    </>
  );
};
