import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { CATEGORY } from '../../../domain/classification';
import { getProximityLevel, getSignalPercent } from '../../../domain/signalStrength';
import { useAsyncAction, useDisclosure, useHasScanAccess, useIsNarrowScreen } from '../../../hooks';
import { ROUTE } from '../../../navigation/routes';
import {
  selectIsReaderConnected,
  selectIsReaderConnecting,
} from '../../../selectors/readerSelectors';
import { selectSettings } from '../../../selectors/settingsSelectors';
import {
  BottomSheet,
  Button,
  Card,
  CATEGORY_ICONS,
  ConfirmSheet,
  ErrorBanner,
  IconTile,
  ItemSummary,
  Page,
  Typography,
} from '../../../widgets';
import { LowBatteryBanner, ReconnectSheet } from '../../../widgets/reader';
import { ShortfallHint, UserMarks } from '../../../widgets/results';
import { FindControls } from './FindControls';
import { SignalPanel } from './SignalPanel';
import { useSignalFeedback } from './useSignalFeedback';
import { useTagSearch } from './useTagSearch';

const TargetCard = ({ item, isFound }) => {
  const { t } = useTranslation('find');
  const isNarrowScreen = useIsNarrowScreen();
  const category = isFound ? CATEGORY.MATCHED : CATEGORY.MISSING;
  const details = [item.location && t('expectedAt', { location: item.location }), item.group];
  return (
    <Card style={styles.target}>
      {isNarrowScreen ? null : <IconTile name={CATEGORY_ICONS[category]} tone={category} />}
      <ItemSummary item={item} detail={details.filter(Boolean).join(' · ')}>
        <ShortfallHint row={item} />
        {isFound ? null : <UserMarks row={item} />}
      </ItemSummary>
    </Card>
  );
};

/** Without its tag, nothing shows that a unit of a product is not counted already. */
const NoNewTagSheet = ({ isOpen, onClose }) => {
  const { t } = useTranslation('find');
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      icon="tag-off-outline"
      title={t('noNewTag.title')}
      footer={<Button label={t('noNewTag.action')} onPress={onClose} />}
    >
      <Typography>{t('noNewTag.message')}</Typography>
    </BottomSheet>
  );
};

/**
 * The search for one item or, with `countedEpcs`, for one more unit of a product. `onNext` is `null`
 * when nothing else is left to look for.
 */
export const ItemFinder = ({
  header,
  item,
  countedEpcs,
  power,
  isFound,
  nextLabel,
  onMarkFound,
  onUndo,
  onNext,
}) => {
  const { t } = useTranslation('find');
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const isConnected = useSelector(selectIsReaderConnected);
  const isConnecting = useSelector(selectIsReaderConnecting);
  const hasAccess = useHasScanAccess();
  const isEnabled = hasAccess && isConnected && !isFound;
  const search = useTagSearch({ epc: item.epc, countedEpcs, powerDbm: power.valueDbm, isEnabled });
  const saving = useAsyncAction();
  const confirmation = useDisclosure();
  useSignalFeedback(search.rssi, useSelector(selectSettings));

  const getStatus = () => {
    if (isFound) return 'found';
    if (!hasAccess) return 'noAccess';
    if (!isConnected) return isConnecting ? 'starting' : 'noReader';
    if (search.error) return 'stopped';
    if (!search.isSearching) return 'starting';
    return search.rssi === null ? 'noSignal' : getProximityLevel(getSignalPercent(search.rssi));
  };
  const status = getStatus();

  const markFound = () => onMarkFound(search.getFind());
  const markOrConfirm = () =>
    search.getFind().readCount > 0 ? saving.run(markFound) : confirmation.open();

  const panelActions = {
    noAccess: {
      label: t('scanning:actions.subscribe'),
      onPress: () => navigation.navigate(ROUTE.SUBSCRIPTION),
    },
    noReader: { label: t('chooseReader'), onPress: () => navigation.navigate(ROUTE.READER) },
    stopped: { label: t('common:actions.retry'), onPress: search.restart },
  };
  const missingActions = {
    primaryAction: (
      <Button
        icon={isNarrowScreen ? null : 'check'}
        label={t('markFound')}
        isLoading={saving.isRunning}
        onPress={markOrConfirm}
      />
    ),
    secondaryAction: onNext && <Button variant="secondary" label={t('next')} onPress={onNext} />,
  };
  const foundActions = {
    primaryAction: onNext ? (
      <Button label={nextLabel} onPress={onNext} />
    ) : (
      <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
    ),
    secondaryAction: (
      <Button
        variant="secondary"
        label={t('common:actions.undo')}
        isLoading={saving.isRunning}
        onPress={() => saving.run(onUndo)}
      />
    ),
  };

  return (
    <Page header={header} {...(isFound ? foundActions : missingActions)}>
      <ErrorBanner error={saving.error} />
      <LowBatteryBanner />
      <TargetCard item={item} isFound={isFound} />
      <SignalPanel
        status={status}
        context={countedEpcs ? 'product' : undefined}
        rssi={search.rssi}
        error={search.error}
        action={panelActions[status]}
      />
      {hasAccess ? <FindControls power={power} /> : null}
      <NoNewTagSheet isOpen={confirmation.isOpen && countedEpcs} onClose={confirmation.close} />
      <ConfirmSheet
        isOpen={confirmation.isOpen && !countedEpcs}
        onClose={confirmation.close}
        onConfirm={markFound}
        icon="tag-off-outline"
        title={t('neverRead.title')}
        message={t('neverRead.message', { stockCode: item.stockCode })}
        confirmLabel={t('markFound')}
      />
      {confirmation.isOpen ? null : <ReconnectSheet />}
    </Page>
  );
};

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
