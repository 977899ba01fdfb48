import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CATEGORY } from '../../../domain/classification';
import { useAsyncAction, useDisclosure, useHasScanAccess, useIsNarrowScreen } from '../../../hooks';
import {
  BottomSheet,
  Button,
  CATEGORY_ICONS,
  ConfirmSheet,
  ErrorBanner,
  Page,
  Typography,
} from '../../../widgets';
import { LowBatteryBanner, ReconnectSheet } from '../../../widgets/reader';
import { ShortfallHint, UserMarks } from '../../../widgets/results';
import { FindControls } from './FindControls';
import { SignalPanel } from './SignalPanel';
import { TargetCard } from './TargetCard';
import { useSignalPanel } from './useSignalPanel';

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
  const hasAccess = useHasScanAccess();
  const { getFind, panelProps } = useSignalPanel({ epc: item.epc, countedEpcs, power, isFound });
  const saving = useAsyncAction();
  const confirmation = useDisclosure();
  const category = isFound ? CATEGORY.MATCHED : CATEGORY.MISSING;

  const markFound = () => onMarkFound(getFind());
  const markOrConfirm = () =>
    getFind().readCount > 0 ? saving.run(markFound) : confirmation.open();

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
    <Page
      header={header}
      toolbar={hasAccess ? <FindControls power={power} /> : null}
      {...(isFound ? foundActions : missingActions)}
    >
      <ErrorBanner error={saving.error} />
      <LowBatteryBanner />
      <TargetCard item={item} icon={CATEGORY_ICONS[category]} tone={category}>
        <ShortfallHint row={item} />
        {isFound ? null : <UserMarks row={item} />}
      </TargetCard>
      <SignalPanel {...panelProps} context={countedEpcs ? 'product' : undefined} />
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
