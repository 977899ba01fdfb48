import { NewSessionLoader } from './NewSessionLoader';
import { OpenSessionLoader } from './OpenSessionLoader';

/**
 * Takes `{ listId, filter }` for a new check, `{ sourceSessionIds }` for a Recount or Combine, or
 * `{ sessionId }` to resume. The first two become the third once their session exists. With `isUpdate`,
 * a Recount that leaves nothing to scan goes straight to its Results.
 */
export const ScanSessionPage = ({ route: { params } }) =>
  params.sessionId ? (
    <OpenSessionLoader key={params.sessionId} sessionId={params.sessionId} />
  ) : (
    <NewSessionLoader request={params} />
  );
