import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildRowIssuesFile } from '../../exporter';
import { useAsyncAction, useFormatters, useImportDraft, useServices } from '../../hooks';
import { removeExtension } from '../../importer';
import {
  Button,
  ErrorBanner,
  ItemTable,
  Page,
  PageHeader,
  ProgressSheet,
  SegmentedControl,
  Typography,
} from '../../widgets';
import { IssueRow } from './IssueRow';

const renderIssue = issue => <IssueRow issue={issue} />;

// A row can have several warnings with the same reason.
const getIssueKey = (issue, index) => String(index);

export const ImportIssuesPage = ({ route }) => {
  const { t } = useTranslation('import');
  const { formatNumber } = useFormatters();
  const { share } = useServices();
  const sharing = useAsyncAction();
  const { issueReport, setIssueReport } = useImportDraft();
  const [{ sourceName, issueGroups }] = useState(issueReport);
  const [selectedKind, setSelectedKind] = useState(route.params.kind);
  const selectedGroup = issueGroups.find(({ kind }) => kind === selectedKind);

  useEffect(() => () => setIssueReport(null), [setIssueReport]);

  const shareIssues = async options => {
    const report = { sourceName: removeExtension(sourceName), issueGroups, t };
    await share.shareFile(await buildRowIssuesFile(report, options));
  };

  const buildTab = ({ kind, issues }) => ({
    value: kind,
    label: t(`issues.${kind}.tab`),
    accessibilityLabel: t(`summary.${kind}`, { count: issues.length }),
    header: <Typography variant="heading">{formatNumber(issues.length)}</Typography>,
  });

  return (
    <Page
      isScrollable={false}
      header={<PageHeader title={t('issues.title')} subtitle={sourceName} />}
      primaryAction={
        <Button
          icon="share-variant"
          label={t('issues.share')}
          isLoading={sharing.isRunning}
          onPress={() => sharing.run(shareIssues)}
        />
      }
    >
      {issueGroups.length > 1 ? (
        <SegmentedControl
          label={t('issues.title')}
          options={issueGroups.map(buildTab)}
          value={selectedKind}
          onChange={setSelectedKind}
        />
      ) : null}
      <ErrorBanner error={sharing.error} />
      <ItemTable
        key={selectedKind}
        rows={selectedGroup.issues}
        renderRow={renderIssue}
        getRowKey={getIssueKey}
        header={
          <Typography variant="caption" color="textMuted">
            {t(`issues.${selectedKind}.hint`)}
            {selectedGroup.omittedCount > 0
              ? ` ${t('issues.omitted', { count: selectedGroup.omittedCount })}`
              : null}
          </Typography>
        }
      />
      <ProgressSheet action={sharing} title={t('issues.share')} message={t('mapping.wait')} />
    </Page>
  );
};
