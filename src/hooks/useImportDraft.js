import { createContext, useContext, useMemo, useState } from 'react';

/**
 * @typedef {object} ImportDraft The parsed source that the import screens share. It is too large
 *   for Redux or route parameters. The Import page releases it when it closes.
 * @property {import('../lists/SourceReader').Source} source
 * @property {import('../importer/table').Table} table
 */

/**
 * @typedef {object} IssueReport What the Problem rows page shows, and releases when it closes.
 * @property {string} sourceName
 * @property {{ kind: string, issues: object[], omittedCount?: number }[]} issueGroups
 */

const ImportDraftContext = createContext(null);

export const ImportDraftProvider = ({ children }) => {
  const [draft, setDraft] = useState(null);
  const [issueReport, setIssueReport] = useState(null);
  const value = useMemo(
    () => ({ draft, setDraft, issueReport, setIssueReport }),
    [draft, issueReport]
  );
  return <ImportDraftContext value={value}>{children}</ImportDraftContext>;
};

export const useImportDraft = () => useContext(ImportDraftContext);

/** Returns the draft as it was on mount, so that a page can still render while it closes. */
export const useInitialImportDraft = () => useState(useImportDraft().draft)[0];
