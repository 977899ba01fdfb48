import { useTranslation } from 'react-i18next';

import { countReadTags } from '../../domain/classification';
import { useScanSnapshot } from '../../hooks';
import { Span, Typography } from '../../widgets';
import { ReaderFaultBanner, ReconnectSheet } from '../../widgets/reader';
import { UnsavedReadsBanner } from '../../widgets/scanning';

const SavedTagsMessage = () => {
  const { t } = useTranslation('reader');
  const count = useScanSnapshot(({ session, unsavedTagCount, writeError }) =>
    unsavedTagCount === 0 && !writeError ? countReadTags(session.counts) : 0
  );
  if (count === 0) return null;

  // `Trans` would hide the text from `Typography`, which sets the line height by script.
  const [before, emphasized, after] = t('reconnect.saved', { count }).split(/<\/?b>/);
  return (
    <Typography color="textMuted">
      {before}
      <Span>{emphasized}</Span>
      {after}
    </Typography>
  );
};

/** Says what paused the open session: the phone's storage, a reader fault or a lost link. */
export const ScanFaults = () => (
  <>
    <UnsavedReadsBanner />
    <ReaderFaultBanner />
    <ReconnectSheet>
      <SavedTagsMessage />
      <UnsavedReadsBanner />
    </ReconnectSheet>
  </>
);
