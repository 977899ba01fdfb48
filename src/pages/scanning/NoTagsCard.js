import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useIsScanning } from '../../hooks';
import { selectIsReaderConnected } from '../../selectors/readerSelectors';
import { Card, IconTile, ListRow } from '../../widgets';

/** Says how to get the first read. */
export const NoTagsCard = () => {
  const { t } = useTranslation('scanning');
  const idleHint = useSelector(selectIsReaderConnected) ? 'ready' : 'noReader';
  const hint = useIsScanning() ? 'scanning' : idleHint;

  return (
    <Card hasRows>
      <ListRow
        leading={<IconTile name="tag-outline" />}
        title={t('recentTags.empty')}
        subtitle={t(`recentTags.hints.${hint}`)}
      />
    </Card>
  );
};
