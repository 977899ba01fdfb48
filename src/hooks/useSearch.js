import { useEffect, useState } from 'react';

import { createSearchPredicate } from '../domain/search';
import { CANCELLED_CODE, forEachInBatches } from '../tasks';

/**
 * Filters `rows` by stock code, name and EPC without blocking input. A long search shows its first
 * matches early, and the previous matches until then.
 *
 * @param {object[]} rows Keep the reference stable: a new array restarts the search.
 * @param {string} query
 * @returns {{ rows: object[], isSearching: boolean }}
 */
export const useSearch = (rows, query) => {
  const searchText = query.trim();
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!searchText) {
      setResult(null);
      return undefined;
    }

    const controller = new AbortController();
    const isMatch = createSearchPredicate(searchText);
    const matches = [];
    const collectMatch = row => {
      if (isMatch(row)) matches.push(row);
    };
    const showFirstMatches = () =>
      setResult(current =>
        current?.searchText === searchText || matches.length === 0
          ? current
          : { searchText, matches: [...matches], searchedRows: null }
      );

    forEachInBatches(rows, collectMatch, {
      signal: controller.signal,
      onProgress: showFirstMatches,
    }).then(
      () => setResult({ searchText, matches, searchedRows: rows }),
      error => {
        if (error.code !== CANCELLED_CODE) throw error;
      }
    );
    return () => controller.abort();
  }, [rows, searchText]);

  if (!searchText) return { rows, isSearching: false };
  return {
    rows: result?.matches ?? rows,
    isSearching: result?.searchText !== searchText || result.searchedRows !== rows,
  };
};
