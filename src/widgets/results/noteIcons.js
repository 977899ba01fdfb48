import { NOTE_REASON } from '../../domain/records';

export const NOTE_ICONS = {
  [NOTE_REASON.SOLD]: 'cash-check',
  [NOTE_REASON.REPAIR]: 'wrench-outline',
  [NOTE_REASON.LOAN]: 'handshake-outline',
  [NOTE_REASON.OTHER]: 'note-text-outline',
  [NOTE_REASON.NOT_STOCK]: 'tag-off-outline',
};
