import { sortItems } from './itemOrder';

const FOUND_LOCATION_ORDER = { field: 'foundLocation', isDescending: false };

/** Resolves to the misplaced results, in the order of a walk through where they were found. */
export const listMisplacedRows = (results, options) =>
  sortItems(
    results.filter(row => row.isMisplaced),
    FOUND_LOCATION_ORDER,
    options
  );
