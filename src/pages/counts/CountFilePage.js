import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormatters, useListName, useSourceReader } from '../../hooks';
import { selectScanSession } from '../../selectors/recordSelectors';
import {
  Button,
  ErrorBanner,
  ErrorState,
  LoadingState,
  Page,
  PageHeader,
  ProgressSheet,
} from '../../widgets';
import { CountFileGuide } from './CountFileGuide';
import { CountReview } from './CountReview';
import { useCheckIndex } from './useCheckIndex';

/** Writes the counts of the session `route.params.sessionId` into a file that the user picks. */
export const CountFilePage = ({ route }) => {
  const { t } = useTranslation('counts');
  const { formatAuditLabel } = useFormatters();
  const session = useSelector(state => selectScanSession(state, route.params.sessionId));
  const [initialSession] = useState(session);
  const listName = useListName(initialSession);
  const checkLoader = useCheckIndex(session);
  const reading = useSourceReader();
  const [{ source, pickCount }, setPick] = useState({ source: null, pickCount: 0 });

  const pickFile = () =>
    reading.runWithPickedFile(nextSource =>
      setPick({ source: nextSource, pickCount: pickCount + 1 })
    );

  const subtitle = `${listName} · ${formatAuditLabel(initialSession.filter)}`;
  const header = <PageHeader title={t('title')} subtitle={subtitle} />;

  const renderStep = () => {
    if (checkLoader.error) {
      return (
        <Page header={header}>
          <ErrorState error={checkLoader.error} onRetry={session && checkLoader.reload} />
        </Page>
      );
    }
    if (!source) {
      const button = (
        <Button icon="folder-open-outline" label={t('import:file.choose')} onPress={pickFile} />
      );
      return (
        <Page header={header} primaryAction={button}>
          <ErrorBanner error={reading.error} />
          <CountFileGuide />
        </Page>
      );
    }
    return checkLoader.data ? (
      <CountReview
        key={pickCount}
        header={header}
        source={source}
        check={checkLoader.data}
        readError={reading.error}
        onPickFile={pickFile}
      />
    ) : (
      <Page header={header}>
        <LoadingState progress={checkLoader.progress} />
      </Page>
    );
  };

  return (
    <>
      {renderStep()}
      <ProgressSheet
        action={reading}
        title={t('import:reading.file')}
        message={t('import:reading.message')}
        delayMs={0}
      />
    </>
  );
};
