import { useScanSnapshot } from '../../hooks';

/** Returns the scanner's snapshot, or `null` unless `sessionId` is open and loaded. */
export const useOpenSession = sessionId =>
  useScanSnapshot(snapshot =>
    snapshot.isLoaded && snapshot.session.id === sessionId ? snapshot : null
  );
