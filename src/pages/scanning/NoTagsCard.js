import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsReaderConnected } from '../../selectors/readerSelectors';
import { selectIsScanning } from '../../selectors/scanSelectors';
import { Card, IconTile, ListRow } from '../../widgets';

const selectHintKey = state => {
  if (selectIsScanning(state)) return 'recentTags.hints.scanning';
  return selectIsReaderConnected(state) ? 'recentTags.hints.ready' : 'recentTags.hints.noReader';
};

/** Says how to get the first read. */
export const NoTagsCard = () => {
  const { t } = useTranslation('scanning');
  const hintKey = useSelector(selectHintKey);

  return (
    <Card hasRows>
      <ListRow
        leading={<IconTile name="tag-outline" />}
        title={t('recentTags.empty')}
        subtitle={t(hintKey)}
      />
    </Card>
  );
};
