import { useTranslation } from 'react-i18next';

import { OPEN_SESSION_OPERATION, OPERATION } from '../../database';
import { getRefusalState } from '../../selectors/syncSelectors';
import { Icon } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { Typography } from '../display/Typography';
import { Card } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

const MAX_ROW_COUNT = 20;

const OPERATION_ICONS = {
  [OPERATION.SAVE_LIST]: 'file-table-outline',
  [OPERATION.RENAME_LIST]: 'pencil-outline',
  [OPERATION.SAVE_NOTES]: 'note-text-outline',
  [OPERATION.SAVE_SESSION]: 'flag-checkered',
  [OPERATION.UPDATE_RESULTS]: 'playlist-check',
  [OPERATION.SAVE_REMINDER]: 'bell-outline',
  [OPERATION.APPEND_ACTIVITY]: 'clipboard-text-clock-outline',
  [OPERATION.DELETE]: 'trash-can-outline',
  [OPEN_SESSION_OPERATION]: 'pause-circle-outline',
};

const PendingChangeRow = ({ change }) => {
  const { t } = useTranslation('sync');
  const { operation, recordType, listName } = change;
  const refusalState = getRefusalState(change);
  const description = t(
    operation === OPERATION.DELETE ? `deletion.${recordType}` : `operation.${operation}`
  );

  return (
    <ListRow
      leading={<IconTile name={OPERATION_ICONS[operation]} size={36} />}
      title={listName ?? description}
      subtitle={listName ? description : null}
      trailing={
        <Icon
          name={refusalState ? 'alert-circle' : 'clock-outline'}
          size={20}
          color={refusalState ? 'missing' : 'textMuted'}
        />
      }
    >
      {refusalState ? (
        <Typography variant="captionStrong" color="missing">
          {t(`state.${refusalState}.label`)}
        </Typography>
      ) : null}
    </ListRow>
  );
};

/** @param {{ changes: import('../../sync/syncStatus').PendingChange[] }} props */
export const PendingChangeList = ({ changes }) => {
  const { t } = useTranslation('sync');
  const visibleChanges = [...changes]
    .sort((first, second) => Number(!first.refusalCode) - Number(!second.refusalCode))
    .slice(0, MAX_ROW_COUNT);
  const hiddenCount = changes.length - visibleChanges.length;

  return (
    <Card hasRows>
      {visibleChanges.map(change => (
        <PendingChangeRow key={change.key} change={change} />
      ))}
      {hiddenCount > 0 ? (
        <ListRow title={t('moreChanges', { count: hiddenCount })} titleColor="textMuted" />
      ) : null}
    </Card>
  );
};
