import { useTranslation } from 'react-i18next';

import { OPERATION } from '../../database';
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
  [OPERATION.DELETE]: 'trash-can-outline',
};

/** @param {{ changes: import('../../sync/syncStatus').PendingChange[] }} props */
export const PendingChangeList = ({ changes }) => {
  const { t } = useTranslation('sync');
  const visibleChanges = [...changes]
    .sort((first, second) => Number(second.isRefused) - Number(first.isRefused))
    .slice(0, MAX_ROW_COUNT);
  const hiddenCount = changes.length - visibleChanges.length;

  return (
    <Card hasRows>
      {visibleChanges.map(({ key, operation, recordType, listName, isRefused }) => (
        <ListRow
          key={key}
          leading={<IconTile name={OPERATION_ICONS[operation]} size={36} />}
          title={listName}
          subtitle={t(
            operation === OPERATION.DELETE ? `deletion.${recordType}` : `operation.${operation}`
          )}
          trailing={
            <Icon
              name={isRefused ? 'alert-circle' : 'clock-outline'}
              size={20}
              color={isRefused ? 'missing' : 'textMuted'}
            />
          }
        >
          {isRefused ? (
            <Typography variant="captionStrong" color="missing">
              {t('refusal.label')}
            </Typography>
          ) : null}
        </ListRow>
      ))}
      {hiddenCount > 0 ? (
        <ListRow title={t('moreChanges', { count: hiddenCount })} titleColor="textMuted" />
      ) : null}
    </Card>
  );
};
