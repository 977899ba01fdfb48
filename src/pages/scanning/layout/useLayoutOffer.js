import { useCallback, useEffect, useState } from 'react';

import { isScanning } from '../../../domain/sessions';
import { useAsyncData, useServices } from '../../../hooks';
import { canOfferLayout } from '../../../queries/layoutDetection';
import { throwIfCancelled, waitForTimeout } from '../../../tasks';

// Lets the first tags of a sweep arrive, so that the offer rests on more than three.
const SCANNING_DELAY_MS = 1000;

/** Detects once for each doubling of the unknown tags during a scan, and once for each pause. */
const useDetection = session => {
  const { scanner } = useServices();
  const { id: sessionId, snapshotId, counts } = session;
  const isPossible = canOfferLayout(session);
  const isLive = isScanning(session);
  const unknownLevel = isLive ? Math.floor(Math.log2(counts.unknown)) : counts.unknown;
  const key = isPossible ? [snapshotId, isLive, unknownLevel].join() : null;
  const delayMs = isPossible && isLive ? SCANNING_DELAY_MS : 0;

  const { data, error } = useAsyncData(
    useCallback(
      async ({ signal }) => {
        if (key === null) return null;
        if (delayMs > 0) await waitForTimeout(delayMs);
        throwIfCancelled(signal);
        return { key, snapshotId, offer: await scanner.findLayoutOffer(sessionId, { signal }) };
      },
      [delayMs, key, scanner, sessionId, snapshotId]
    )
  );
  return {
    offer: isPossible && data?.snapshotId === snapshotId ? data.offer : null,
    isCurrent: !isPossible || data?.key === key || Boolean(error),
  };
};

/**
 * Offers another tag layout once for the items of `session`, while it is paused. A check in which
 * nothing matches is paused for that. `runAfterOffer(callback)` waits for an unseen offer's answer.
 */
export const useLayoutOffer = session => {
  const { scanner } = useServices();
  const { offer, isCurrent } = useDetection(session);
  const [declinedSnapshotId, setDeclinedSnapshotId] = useState(null);
  const [waitingCall, setWaitingCall] = useState(null);
  const isDeclined = declinedSnapshotId === session.snapshotId;
  const isDue = offer !== null && !isDeclined;
  const isLive = isScanning(session);
  const isSettled = isDeclined || (isCurrent && !isDue);

  const shouldPause = isDue && isLive && session.counts.matched === 0;
  useEffect(() => {
    if (shouldPause) scanner.pause();
  }, [scanner, shouldPause]);

  useEffect(() => {
    if (!waitingCall || !(isSettled || isLive)) return;
    setWaitingCall(null);
    // Scanning again withdraws the request.
    if (!isLive) waitingCall.callback();
  }, [isLive, isSettled, waitingCall]);

  return {
    offer,
    isOpen: isDue && !isLive,
    isWaiting: waitingCall !== null,
    open: () => {
      setDeclinedSnapshotId(null);
      scanner.pause();
    },
    decline: () => setDeclinedSnapshotId(session.snapshotId),
    runAfterOffer: callback =>
      isDeclined || !canOfferLayout(session) ? callback() : setWaitingCall({ callback }),
  };
};
