import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { findSupersedingSession } from '../../domain/sessionHistory';
import { buildCountFile } from '../../exporter/counts';
import { useFormatters } from '../../hooks';
import { selectFinishedSessions } from '../../selectors/recordSelectors';
import {
  Banner,
  Button,
  ErrorBanner,
  ItemTable,
  LoadingState,
  Page,
  ProgressSheet,
} from '../../widgets';
import { useResultExport } from '../results/useResultExport';
import { CountColumnFields } from './CountColumnFields';
import { CountSummary } from './CountSummary';
import { useCountPlan } from './useCountPlan';
import { ZeroHeader, ZeroRow } from './ZeroRows';

const getRowKey = ({ rowNumber }) => String(rowNumber);

/** The till keeps selling, so the user must know how old the counts are. */
const AgeNotice = ({ session }) => {
  const { t } = useTranslation('counts');
  const { formatDateTime } = useFormatters();
  const isSuperseded = useSelector(state =>
    Boolean(findSupersedingSession(session, selectFinishedSessions(state)))
  );
  const time = formatDateTime(session.readPeriod?.firstReadAt ?? session.finishedAt, {
    isInline: true,
  });

  return (
    <Banner
      tone={isSuperseded ? 'warning' : 'extra'}
      icon={isSuperseded ? 'history' : 'clock-outline'}
      message={t(isSuperseded ? 'superseded' : 'age', { time })}
    />
  );
};

/** Confirms the columns of `source` and the rows that change, and shares the filled file. */
export const CountReview = ({ header, source, check, readError, onPickFile }) => {
  const { t } = useTranslation('counts');
  const { session } = check;
  const { shareFile, writing } = useResultExport(session);
  const form = useCountPlan(source, check);
  const { plan, table, columns } = form;
  const [keptRowNumbers, setKeptRowNumbers] = useState(new Set());

  const keepRows = useCallback((changes, isKept) => {
    setKeptRowNumbers(current => {
      const next = new Set(current);
      changes.forEach(({ rowNumber }) => (isKept ? next.add(rowNumber) : next.delete(rowNumber)));
      return next;
    });
  }, []);

  const renderZeroRow = useCallback(
    change => (
      <ZeroRow
        change={change}
        isKept={keptRowNumbers.has(change.rowNumber)}
        onKeep={isKept => keepRows([change], isKept)}
      />
    ),
    [keptRowNumbers, keepRows]
  );

  const zeroChanges = plan?.zeroChanges ?? [];
  const keptChanges = zeroChanges.filter(({ rowNumber }) => keptRowNumbers.has(rowNumber));
  const keptCount = keptChanges.length;
  const changeCount = plan ? plan.changes.length - keptCount : 0;

  const buildFile = (_, options) => {
    const keptChangeSet = new Set(keptChanges);
    const changes = plan.changes.filter(change => !keptChangeSet.has(change));
    return buildCountFile({ source, table, columns, changes, session, t }, options);
  };

  const renderPlan = () => {
    if (!form.isComplete)
      return <Banner message={t(columns.product ? 'choose.count' : 'choose.product')} />;
    if (form.error) return <ErrorBanner error={form.error} />;
    if (!plan) return <LoadingState message={t('planning')} progress={form.progress} />;

    const keptGroups = keptCount > 0 ? [{ reason: 'kept', rowCount: keptCount }] : [];
    return (
      <>
        <CountSummary
          header={columns.count}
          changeCount={changeCount}
          zeroCount={zeroChanges.length - keptCount}
          unchangedGroups={[...plan.unchangedGroups, ...keptGroups]}
          isByLocation={plan.isByLocation}
        />
        {plan.changes.length > 0 ? <AgeNotice session={session} /> : null}
        {zeroChanges.length > 0 ? (
          <ZeroHeader
            areAllKept={keptCount === zeroChanges.length}
            onKeepAll={isKept => keepRows(zeroChanges, isKept)}
          />
        ) : null}
      </>
    );
  };

  return (
    <Page
      header={header}
      isScrollable={false}
      primaryAction={
        <Button
          icon="share-variant"
          label={t('shareFile')}
          isDisabled={changeCount === 0}
          onPress={() => shareFile(buildFile)}
        />
      }
    >
      <ItemTable
        rows={zeroChanges}
        renderRow={renderZeroRow}
        getRowKey={getRowKey}
        header={
          <>
            <ErrorBanner error={readError} />
            <CountColumnFields source={source} check={check} form={form} onPickFile={onPickFile} />
            {renderPlan()}
          </>
        }
      />
      <ProgressSheet
        action={writing}
        title={t('results:export.title')}
        message={t('results:export.progress')}
      />
    </Page>
  );
};
