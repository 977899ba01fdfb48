import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { LoadingState } from '../feedback/LoadingState';
import { BottomSheet } from './BottomSheet';

const DEFAULT_DELAY_MS = 250;

/**
 * Shows the progress of a `useAsyncAction` result, with Cancel. Work that ends within `delayMs`
 * shows nothing; pass 0 before a call that blocks the JavaScript thread.
 */
export const ProgressSheet = ({ action, title, message, delayMs = DEFAULT_DELAY_MS }) => {
  const { t } = useTranslation();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  const isOpen = action.isRunning && (hasDelayElapsed || delayMs === 0);

  useEffect(() => {
    if (!action.isRunning) return undefined;
    const timer = setTimeout(() => setHasDelayElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [action.isRunning, delayMs]);

  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      footer={<Button variant="secondary" label={t('actions.cancel')} onPress={action.cancel} />}
    >
      <LoadingState message={message} progress={action.progress} />
    </BottomSheet>
  );
};
