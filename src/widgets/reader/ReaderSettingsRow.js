import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTE } from '../../navigation/routes';
import { selectReaderState } from '../../selectors/readerSelectors';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../layout/ListRow';

export const ReaderSettingsRow = () => {
  const { t } = useTranslation('reader');
  const navigation = useNavigation();
  const { isConnected, lastReader, powerDbm } = useSelector(selectReaderState);

  return (
    <ListRow
      leading={<IconTile name="bluetooth" tone={isConnected ? 'matched' : undefined} />}
      title={t('title')}
      subtitle={
        isConnected
          ? `${lastReader.name} · ${t('common:dbm', { value: powerDbm })}`
          : t('notConnected')
      }
      onPress={() => navigation.navigate(ROUTE.READER)}
    />
  );
};
