import { useTranslation } from 'react-i18next';

import { AMOUNT_FIELD_NAMES } from '../../domain/fields';
import { countsProducts } from '../../domain/tagEncoding';
import { useAsyncAction, useServices, useToast } from '../../hooks';
import { Button } from '../controls/Button';
import { ProgressBar } from '../display/ProgressBar';
import { Typography } from '../display/Typography';
import { Banner } from '../feedback/Banner';
import { ErrorBanner } from '../feedback/ErrorBanner';
import { BottomSheet } from '../sheets/BottomSheet';
import { ItemChanges } from './ItemChanges';
import { useIssuesPage } from './useIssuesPage';
import { ValidationSummary } from './ValidationSummary';

const UpdateSummary = ({ list, update: { diff, version }, onOpenIssues }) => {
  const { t } = useTranslation('lists');
  const { source, table, choices, result } = version;
  const sheetName = table.sheet.name;
  const changedUnitFields = AMOUNT_FIELD_NAMES.filter(
    field =>
      list.mapping[field] &&
      choices.mapping[field] &&
      list.amountUnits[field] !== result.amountUnits[field]
  );
  const isOtherSheet = sheetName && sheetName !== list.importOptions.sheetName;
  return (
    <>
      {diff.isLargeRemoval ? (
        <Banner
          tone="missing"
          message={t('update.largeRemoval', {
            count: list.rowCount,
            removedCount: diff.removed.length,
          })}
        />
      ) : null}
      <Typography color="textMuted">
        {t('update.summary', { count: result.items.length })}
        {isOtherSheet
          ? ` ${t('update.otherSheet', { sheetName, fileName: source.fileName })}`
          : null}
      </Typography>
      {changedUnitFields.map(field => (
        <Banner
          key={field}
          message={t('update.unitChange', {
            field: t(`import:fields.${field}`),
            previousUnit: list.amountUnits[field] ?? t('common:filter.noValue'),
            unit: result.amountUnits[field] ?? t('common:filter.noValue'),
          })}
        />
      ))}
      <ValidationSummary
        result={result}
        skipZeroQty={choices.skipZeroQty}
        onOpenIssues={onOpenIssues}
      />
      <ItemChanges
        diff={diff}
        skippedRows={result.skippedRows}
        units={result.amountUnits}
        previousUnits={list.amountUnits}
        isBarcodeList={countsProducts(list.importOptions)}
      />
    </>
  );
};

/**
 * Shows what a `ListUpdate` would change, and applies it on confirmation. It is open while `update`
 * is set.
 */
export const ListUpdateSheet = ({ list, update, onClose, onUpdated }) => {
  const { t } = useTranslation('lists');
  const { listRepository } = useServices();
  const showToast = useToast();
  const saving = useAsyncAction();
  const openIssues = useIssuesPage(update?.version.source.fileName);
  const isLargeRemoval = update?.diff.isLargeRemoval;

  const closeSheet = () => {
    saving.cancel();
    saving.clearError();
    onClose();
  };

  const applyUpdate = () =>
    saving.run(async options => {
      await listRepository.updateList(list.id, update.version, options);
      showToast(t('update.done'));
      onClose();
      onUpdated?.();
    });

  const footer = (
    <>
      <ErrorBanner error={saving.error} />
      {saving.progress === null ? null : (
        <ProgressBar fraction={saving.progress} label={t('import:mapping.saving')} />
      )}
      <Button
        variant={isLargeRemoval ? 'danger' : 'primary'}
        label={
          isLargeRemoval
            ? t('update.confirmRemoval', { count: update.diff.removed.length })
            : t('update.confirm')
        }
        isLoading={saving.isRunning}
        onPress={applyUpdate}
      />
      <Button variant="secondary" label={t('update.keep')} onPress={closeSheet} />
    </>
  );

  return (
    <BottomSheet
      isOpen={update}
      onClose={closeSheet}
      icon={isLargeRemoval ? 'alert' : 'refresh'}
      tone={isLargeRemoval ? 'missing' : 'accent'}
      title={t(isLargeRemoval ? 'update.largeRemovalTitle' : 'update.title')}
      footer={footer}
    >
      {update ? <UpdateSummary list={list} update={update} onOpenIssues={openIssues} /> : null}
    </BottomSheet>
  );
};
