import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { disconnectReader } from '../../../actions/readerActions';
import { useServices } from '../../../hooks';
import { selectIsBatteryLow, selectReaderState } from '../../../selectors/readerSelectors';
import { Banner, Button, Card, IconTile, ListRow, Page, Typography } from '../../../widgets';
import { LowBatteryBanner, ReaderFaultBanner } from '../../../widgets/reader';
import { PowerSection } from './PowerSection';
import { ReaderDetailsSheet } from './ReaderDetailsSheet';

const getBatteryIcon = percent => {
  if (percent === null) return 'battery-unknown';
  const roundedPercent = Math.max(10, Math.round(percent / 10) * 10);
  return roundedPercent === 100 ? 'battery' : `battery-${roundedPercent}`;
};

/** The Reader page while a reader is connected. */
export const ConnectedReader = ({ header }) => {
  const { t } = useTranslation('reader');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { reader } = useServices();
  const { lastReader, batteryPercent } = useSelector(selectReaderState);
  const isBatteryLow = useSelector(selectIsBatteryLow);
  const [details, setDetails] = useState(null);

  return (
    <Page
      header={header}
      primaryAction={
        <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
      }
      secondaryAction={
        <Button
          variant="secondary"
          label={t('disconnect')}
          onPress={() => dispatch(disconnectReader())}
        />
      }
    >
      <ReaderFaultBanner />
      <LowBatteryBanner />
      {reader.getDetails()?.areChannelsLocked === false ? (
        <Banner
          icon="lock-open-variant-outline"
          title={t('unlocked.title')}
          message={t('unlocked.message')}
        />
      ) : null}
      <Card hasRows>
        <ListRow
          leading={<IconTile name="bluetooth-connect" tone="matched" />}
          title={lastReader.name}
        >
          <Typography variant="captionStrong" color="matched">
            {t('connected')}
          </Typography>
        </ListRow>
        <ListRow
          leading={
            <IconTile
              name={getBatteryIcon(batteryPercent)}
              tone={isBatteryLow ? 'warning' : undefined}
            />
          }
          title={t('battery')}
          trailing={
            <Typography variant="heading" color={isBatteryLow ? 'warning' : 'text'}>
              {batteryPercent === null ? '–' : t('common:percent', { value: batteryPercent })}
            </Typography>
          }
        />
        <ListRow
          leading={<IconTile name="information-outline" />}
          title={t('details.title')}
          onPress={() => setDetails(reader.getDetails())}
        />
      </Card>
      <PowerSection />
      <ReaderDetailsSheet details={details} onClose={() => setDetails(null)} />
    </Page>
  );
};
