import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';

import { useIsNarrowScreen } from '../../../hooks';
import { selectReaderState } from '../../../selectors/readerSelectors';
import { useTheme } from '../../../theme';
import { Card, IconTile, ListRow, SectionHeader, Typography } from '../../../widgets';

const SIGNAL_LEVELS = [
  { id: 'strong', minRssi: -65, icon: 'signal-cellular-3', tone: 'matched' },
  { id: 'fair', minRssi: -80, icon: 'signal-cellular-2' },
  { id: 'weak', minRssi: -Infinity, icon: 'signal-cellular-1', tone: 'warning' },
];

const NearbyReaderRow = ({ nearbyReader, isLastUsed, onPress }) => {
  const { t } = useTranslation('reader');
  const isNarrowScreen = useIsNarrowScreen();
  const { name, modelName, rssi } = nearbyReader;
  const level = SIGNAL_LEVELS.find(({ minRssi }) => rssi >= minRssi);

  return (
    <ListRow
      leading={<IconTile name={level.icon} tone={level.tone} />}
      title={name}
      subtitle={`${modelName} · ${t(`signal.${level.id}`)}`}
      trailing={
        isNarrowScreen ? undefined : (
          <Typography variant="bodyStrong" size={14} color="accent">
            {t('connect')}
          </Typography>
        )
      }
      onPress={onPress}
    >
      {isLastUsed ? (
        <Typography variant="captionStrong" color="matched">
          {t('lastUsed')}
        </Typography>
      ) : null}
    </ListRow>
  );
};

export const NearbyReaderList = ({ readers, isSearching, onConnect }) => {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  const { lastReader } = useSelector(selectReaderState);

  return (
    <>
      <SectionHeader title={t('nearby')}>
        {isSearching ? (
          <ActivityIndicator aria-label={t('searching.title')} color={colors.accent} />
        ) : null}
      </SectionHeader>
      <Card hasRows>
        {readers.map(nearbyReader => (
          <NearbyReaderRow
            key={nearbyReader.id}
            nearbyReader={nearbyReader}
            isLastUsed={nearbyReader.id === lastReader?.id}
            onPress={() => onConnect(nearbyReader)}
          />
        ))}
      </Card>
    </>
  );
};
