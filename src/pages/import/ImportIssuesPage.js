import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildRowIssuesFile } from '../../exporter';
import { useAsyncAction, useFormatters, useInitialImportDraft, useServices } from '../../hooks';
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
  const { source, issueGroups } = useInitialImportDraft();
  const [selectedKind, setSelectedKind] = useState(route.params.kind);

  const shareIssues = async options => {
    const sourceName = removeExtension(source.fileName);
    await share.shareFile(await buildRowIssuesFile({ sourceName, issueGroups, t }, options));
  };

  const tabs = issueGroups.map(({ kind, issues }) => ({
    value: kind,
    label: t(`issues.${kind}.tab`),
    accessibilityLabel: t(`summary.${kind}`, { count: issues.length }),
    header: <Typography variant="heading">{formatNumber(issues.length)}</Typography>,
  }));

  return (
    <Page
      isScrollable={false}
      header={<PageHeader title={t('issues.title')} subtitle={source.fileName} />}
      primaryAction={
        <Button
          icon="share-variant"
          label={t('issues.share')}
          isLoading={sharing.isRunning}
          onPress={() => sharing.run(shareIssues)}
        />
      }
    >
      {tabs.length > 1 ? (
        <SegmentedControl
          label={t('issues.title')}
          options={tabs}
          value={selectedKind}
          onChange={setSelectedKind}
        />
      ) : null}
      <ErrorBanner error={sharing.error} />
      <ItemTable
        key={selectedKind}
        rows={issueGroups.find(({ kind }) => kind === selectedKind).issues}
        renderRow={renderIssue}
        getRowKey={getIssueKey}
        header={
          <Typography variant="caption" color="textMuted">
            {t(`issues.${selectedKind}.hint`)}
          </Typography>
        }
      />
      <ProgressSheet action={sharing} title={t('issues.share')} message={t('mapping.wait')} />
    </Page>
  );
};
