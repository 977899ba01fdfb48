import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SOURCE_TYPE } from '../../domain/records';
import { useServices } from '../../hooks';
import {
  Button,
  ErrorBanner,
  Page,
  PageHeader,
  ProgressSheet,
  SegmentedControl,
} from '../../widgets';
import { FileGuide } from './FileGuide';
import { LinkForm } from './LinkForm';

/** `reading` is a `useSourceReader` result. */
export const SourceStep = ({ listId, reading, link, onChangeLink, onRead }) => {
  const { t } = useTranslation('import');
  const { sourceReader } = useServices();
  const [sourceType, setSourceType] = useState(link ? SOURCE_TYPE.SHEET : SOURCE_TYPE.FILE);
  const isFile = sourceType === SOURCE_TYPE.FILE;

  const changeSourceType = value => {
    reading.clearError();
    setSourceType(value);
  };

  const changeLink = text => {
    reading.clearError();
    onChangeLink(text);
  };

  const readLink = () =>
    reading.run(async options => onRead(await sourceReader.readLink(link, options)));

  const primaryAction = isFile ? (
    <Button
      icon="folder-open-outline"
      label={t('file.choose')}
      onPress={() => reading.runWithPickedFile(onRead)}
    />
  ) : (
    <Button
      icon="tray-arrow-down"
      label={t('link.load')}
      isDisabled={!link.trim()}
      onPress={readLink}
    />
  );

  return (
    <Page
      header={
        <PageHeader title={t(listId ? 'updateTitle' : 'title')} subtitle={t('steps.source')} />
      }
      primaryAction={primaryAction}
    >
      <SegmentedControl
        label={t('sourceType.label')}
        options={Object.values(SOURCE_TYPE).map(value => ({
          value,
          label: t(`sourceType.${value}`),
        }))}
        value={sourceType}
        onChange={changeSourceType}
      />
      {isFile ? (
        <>
          <ErrorBanner error={reading.error} />
          <FileGuide />
        </>
      ) : (
        <LinkForm link={link} error={reading.error} onChange={changeLink} onSubmit={readLink} />
      )}
      <ProgressSheet
        action={reading}
        title={t(`reading.${sourceType}`)}
        message={t('reading.message')}
        delayMs={0}
      />
    </Page>
  );
};
