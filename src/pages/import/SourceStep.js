import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { readLinkSource } from '../../actions/importActions';
import { SOURCE_TYPE } from '../../domain/records';
import { useSourceReader } from '../../hooks';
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

export const SourceStep = ({ listId, onRead }) => {
  const { t } = useTranslation('import');
  const dispatch = useDispatch();
  const reading = useSourceReader();
  const [sourceType, setSourceType] = useState(SOURCE_TYPE.FILE);
  const [link, setLink] = useState('');
  const isFile = sourceType === SOURCE_TYPE.FILE;

  const changeSourceType = value => {
    reading.clearError();
    setSourceType(value);
  };

  const readLink = () =>
    reading.run(async task => onRead(await dispatch(readLinkSource(link, task))));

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
        <LinkForm link={link} error={reading.error} onChange={setLink} onSubmit={readLink} />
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
