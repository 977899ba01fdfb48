import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { connectLastReader } from '../../actions/readerActions';
import { isProductRow } from '../../domain/products';
import { useHasScanAccess } from '../../hooks';
import { Button, Page, PageHeader, RowHint } from '../../widgets';
import { LowBatteryBanner, ReaderChip, ReconnectSheet } from '../../widgets/reader';
import { FindControls } from './find/FindControls';
import { SignalPanel } from './find/SignalPanel';
import { TargetCard } from './find/TargetCard';
import { useSearchPower } from './find/useSearchPower';
import { useSignalPanel } from './find/useSignalPanel';

const NO_COUNTED_EPCS = new Set();

/**
 * Find item outside a check, which records nothing. The route parameter `item` is a list item or a
 * result. For a product row, any tag of the product moves the meter.
 */
export const FindTagPage = ({ route, navigation }) => {
  const { item } = route.params;
  const { t } = useTranslation('find');
  const dispatch = useDispatch();
  const hasAccess = useHasScanAccess();
  const power = useSearchPower();
  const countedEpcs = isProductRow(item) ? NO_COUNTED_EPCS : null;
  const { panelProps } = useSignalPanel({ epc: item.epc, countedEpcs, power });

  useEffect(() => {
    if (hasAccess) dispatch(connectLastReader());
  }, [dispatch, hasAccess]);

  return (
    <Page
      header={<PageHeader title={t('title')} status={<ReaderChip />} />}
      toolbar={hasAccess ? <FindControls power={power} /> : null}
      primaryAction={
        <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
      }
    >
      <LowBatteryBanner />
      <TargetCard item={item} icon="radar" tone="accent">
        {item.isMisplaced && item.foundLocation ? (
          <RowHint icon="map-marker-alert" color="warning">
            {t('item:history.readIn', { location: item.foundLocation })}
          </RowHint>
        ) : null}
      </TargetCard>
      <SignalPanel {...panelProps} context="noCheck" />
      <ReconnectSheet />
    </Page>
  );
};
