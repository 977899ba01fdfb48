import { useTranslation } from 'react-i18next';

import { LOSS_KIND } from '../../database';
import { useErrorToast, useFormatters, useServices } from '../../hooks';
import { Button } from '../controls/Button';
import { IconTile } from '../display/IconTile';
import { Typography } from '../display/Typography';
import { Card } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

const MAX_ROW_COUNT = 20;

const LOSS_ICONS = {
  [LOSS_KIND.RESULTS]: 'flag-checkered',
  [LOSS_KIND.NOTES]: 'note-text-outline',
};

/** @param {{ losses: import('../../database/losses').Loss[] }} props */
export const LossList = ({ losses }) => {
  const { t } = useTranslation('sync');
  const { syncEngine } = useServices();
  const { formatDateTime } = useFormatters();
  const showError = useErrorToast();
  const hiddenCount = losses.length - MAX_ROW_COUNT;

  return (
    <>
      <Typography variant="bodyStrong">{t('loss.title')}</Typography>
      <Card hasRows>
        {losses.slice(0, MAX_ROW_COUNT).map(({ id, kind, listName, finishedAt }) => (
          <ListRow
            key={id}
            leading={<IconTile name={LOSS_ICONS[kind]} tone="warning" size={36} />}
            title={listName ?? t('operation.saveList')}
            subtitle={t(`loss.${kind}`, { time: finishedAt && formatDateTime(finishedAt) })}
          />
        ))}
        {hiddenCount > 0 ? (
          <ListRow title={t('loss.more', { count: hiddenCount })} titleColor="textMuted" />
        ) : null}
      </Card>
      <Button
        variant="secondary"
        label={t('common:actions.dismiss')}
        onPress={() => syncEngine.dismissLosses().catch(showError)}
      />
    </>
  );
};
