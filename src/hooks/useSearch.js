import { useEffect, useRef, useState } from 'react';

import { createExactCodePredicate, createSearchPredicate, isNarrowerQuery } from '../domain/search';
import { CANCELLED_CODE, forEachInBatches, throwIfCancelled, waitForTimeout } from '../tasks';

// One screen of rows. Mounting those below it would only delay them.
const FIRST_MATCH_COUNT = 12;
const REMAINING_MATCHES_DELAY_MS = 50;

/** A further keystroke searches only the matches of the last completed search. */
const listCandidates = (rows, searchText, lastResult) =>
  lastResult?.searchedRows === rows && isNarrowerQuery(searchText, lastResult.searchText)
    ? lastResult.matches
    : rows;

/**
 * Filters `rows` by stock code, name and EPC without blocking input. Rows with exactly that stock
 * code come first. A search shows its first matches early, and the previous matches until then.
 *
 * @param {object[]} rows Keep the reference stable: a new array restarts the search.
 * @param {string} query
 * @returns {{ rows: object[], isSearching: boolean }}
 */
export const useSearch = (rows, query) => {
  const searchText = query.trim();
  const [result, setResult] = useState(null);
  const lastResultRef = useRef(null);

  useEffect(() => {
    if (!searchText) {
      lastResultRef.current = null;
      setResult(null);
      return undefined;
    }

    const controller = new AbortController();
    const isMatch = createSearchPredicate(searchText);
    const hasExactCode = createExactCodePredicate(searchText);
    const matches = [];
    const exactMatches = [];
    const otherMatches = [];
    const collectMatch = row => {
      if (!isMatch(row)) return;
      matches.push(row);
      (hasExactCode(row) ? exactMatches : otherMatches).push(row);
    };
    const rankMatches = () => exactMatches.concat(otherMatches);
    const showFirstMatches = () =>
      setResult(current =>
        current?.searchText === searchText || matches.length === 0
          ? current
          : { searchText, rows: rankMatches().slice(0, FIRST_MATCH_COUNT), searchedRows: null }
      );

    const runSearch = async () => {
      const { signal } = controller;
      const candidates = listCandidates(rows, searchText, lastResultRef.current);
      await forEachInBatches(candidates, collectMatch, { signal, onProgress: showFirstMatches });
      if (matches.length > FIRST_MATCH_COUNT) {
        showFirstMatches();
        await waitForTimeout(REMAINING_MATCHES_DELAY_MS);
        throwIfCancelled(signal);
      }
      lastResultRef.current = { searchText, matches, rows: rankMatches(), searchedRows: rows };
      setResult(lastResultRef.current);
    };

    runSearch().catch(error => {
      if (error.code !== CANCELLED_CODE) throw error;
    });
    return () => controller.abort();
  }, [rows, searchText]);

  if (!searchText) return { rows, isSearching: false };
  return {
    rows: result?.rows ?? rows,
    isSearching: result?.searchText !== searchText || result.searchedRows !== rows,
  };
};
