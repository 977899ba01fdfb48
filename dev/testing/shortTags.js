import { WHOLE_FILE_FILTER } from '../../src/domain/filter';
import { buildItem } from './builders';

/** Numbers that are valid EPCs, but that their tags pad with zeros. */
export const SHORT_NUMBERS = ['10000123', '10000124', '10000125', '10000126', '10000127'];

export const padNumber = number => number.padStart(24, '0');

export const PADDED_EPCS = SHORT_NUMBERS.map(padNumber);

export const buildShortItems = (numbers = SHORT_NUMBERS) =>
  numbers.map((epc, index) => buildItem({ epc, stockCode: `S${index}` }));

/** Opens a check of `listId`, reads `epcs` and pauses. Resolves to the ID of the session. */
export const scanShortTags = async (
  { reader, scanner },
  listId,
  epcs = PADDED_EPCS.slice(0, 3)
) => {
  const sessionId = await scanner.createSession({ listId, filter: WHOLE_FILE_FILTER });
  await scanner.start();
  reader.emitTags(epcs);
  await scanner.pause();
  return sessionId;
};

export const acceptLayoutOffer = async (scanner, sessionId, options) => {
  const { tagLayout } = await scanner.findLayoutOffer(sessionId);
  await scanner.correctLayout(sessionId, tagLayout, options);
};
