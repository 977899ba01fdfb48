import { ACTIVITY_TYPE, hidesLoss } from '../../domain/activity';
import { IconTile } from '../../widgets';

const TILES_BY_TYPE = {
  [ACTIVITY_TYPE.CHECK_FINISHED]: { name: 'flag-checkered', tone: 'matched' },
  [ACTIVITY_TYPE.CHECK_DISCARDED]: { name: 'close-circle-outline' },
  [ACTIVITY_TYPE.CHECK_DELETED]: { name: 'trash-can-outline' },
  [ACTIVITY_TYPE.ITEM_FOUND]: { name: 'hand-back-right', tone: 'warning' },
  [ACTIVITY_TYPE.FIND_UNDONE]: { name: 'undo' },
  [ACTIVITY_TYPE.NOTES_SET]: { name: 'note-edit-outline', tone: 'warning' },
  [ACTIVITY_TYPE.NOTES_REMOVED]: { name: 'note-remove-outline' },
  [ACTIVITY_TYPE.LIST_IMPORTED]: { name: 'file-table-outline', tone: 'extra' },
  [ACTIVITY_TYPE.LIST_REFRESHED]: { name: 'refresh', tone: 'extra' },
  [ACTIVITY_TYPE.LIST_CORRECTED]: { name: 'tag-search-outline', tone: 'extra' },
  [ACTIVITY_TYPE.LIST_DELETED]: { name: 'file-remove-outline' },
};

/** Tells whether `event` reports an unexplained loss, or hides one. */
const concernsLoss = event =>
  hidesLoss(event) || (event.type === ACTIVITY_TYPE.CHECK_FINISHED && event.total.count > 0);

export const EventIcon = ({ event }) => {
  const { name, tone } = TILES_BY_TYPE[event.type];
  return <IconTile name={name} tone={concernsLoss(event) ? 'missing' : tone} />;
};
