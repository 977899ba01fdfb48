import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findCurrentStep, findNextStep } from '../../../domain/locationProgress';
import { isScanning } from '../../../domain/sessions';
import { useIsNarrowScreen, useServices } from '../../../hooks';
import { Button } from '../../../widgets';
import { ScanButton } from '../ScanButton';
import { useLocationName } from './useLocationName';

/**
 * Start or Pause, and Next or, in the last location, Finish. The buttons keep their order, and the
 * accent is on the one that the user needs next.
 */
export const LocationActions = ({ snapshot, renderFinishButton }) => {
  const { t } = useTranslation('locations');
  const { scanner } = useServices();
  const isNarrow = useIsNarrowScreen();
  const getLocationName = useLocationName();
  const { session } = snapshot;
  const nextStep = findNextStep(snapshot);
  const hasStarted = isScanning(session) || findCurrentStep(snapshot).isCounted;
  const nextProps = { variant: hasStarted ? 'primary' : 'secondary', style: styles.next };

  return (
    <View style={styles.actions}>
      <View style={styles.scan}>
        <ScanButton variant={hasStarted ? 'secondary' : 'primary'} />
      </View>
      {nextStep ? (
        <Button
          {...nextProps}
          icon={isNarrow ? null : 'arrow-right'}
          label={t('next', { name: getLocationName(nextStep.location) })}
          labelLineCount={2}
          onPress={() => scanner.selectLocation(session.id, nextStep.location)}
        />
      ) : (
        renderFinishButton(nextProps)
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 12 },
  // As a row, it stretches its button to the height of a Next whose label wraps.
  scan: { flexDirection: 'row', maxWidth: '52%' },
  next: { flex: 1 },
});
