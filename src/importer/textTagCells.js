import { isScientificNotation } from '../domain/epc';
import limits from '../domain/limits.json';
import { convertToEpc } from '../domain/tagLayout';
import { readCell, truncateText } from './cellText';
import { isTotalLabel } from './rowKinds';

const findTextFault = (text, epc, header) => {
  if (text === '') return 'epc_empty';
  if (text === header || isTotalLabel(text)) return 'not_item';
  if (isScientificNotation(text) && text.includes('+')) return 'epc_precision_lost';
  if (!epc) return 'epc_not_ascii';
  return epc.length > limits.maxEpcLength ? 'epc_text_too_long' : null;
};

/** Returns the `CellParser` of a column of text that the tags store as ASCII. It returns the EPC. */
export const createTextTagParser =
  ({ header }, choices) =>
  (cell, issues) => {
    const text = readCell(cell);
    const epc = convertToEpc(text, choices);
    const reason = findTextFault(text, epc, header);
    if (reason) issues.push({ reason, value: truncateText(text), isError: true });
    return epc ?? text;
  };
