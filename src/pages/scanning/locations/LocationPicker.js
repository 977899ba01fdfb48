import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isStepDone } from '../../../domain/locationProgress';
import { useDisclosure, useServices, useToast } from '../../../hooks';
import { BottomSheet, ConfirmSheet, OptionList } from '../../../widgets';
import { LocationOption } from './LocationOption';
import { useLocationName } from './useLocationName';

/** Chooses the location to count, or clears one to count it again. */
export const LocationPicker = ({ snapshot: { session, locationSteps }, isOpen, onClose }) => {
  const { t } = useTranslation('locations');
  const { scanner } = useServices();
  const showToast = useToast();
  const getLocationName = useLocationName();
  const clearSheet = useDisclosure();
  const [clearedLocation, setClearedLocation] = useState('');
  const name = getLocationName(clearedLocation);

  const selectLocation = location => {
    onClose();
    scanner.selectLocation(session.id, location);
  };

  const requestClear = location => {
    scanner.pause();
    onClose();
    setClearedLocation(location);
    clearSheet.open();
  };

  const clearLocation = async () => {
    await scanner.clearLocation(session.id, clearedLocation);
    showToast(t('clear.done', { name }));
  };

  const renderOption = ({ label, step }) => (
    <LocationOption
      name={label}
      step={step}
      isSelected={step.location === session.currentLocation}
      onSelect={() => selectLocation(step.location)}
      onClear={() => requestClear(step.location)}
    />
  );

  return (
    <>
      <BottomSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('picker.title', {
          done: locationSteps.filter(isStepDone).length,
          total: locationSteps.length,
        })}
        isScrollable={false}
      >
        <OptionList
          isSearchable
          options={locationSteps.map(step => ({
            value: step.location,
            label: getLocationName(step.location),
            step,
          }))}
          renderOption={renderOption}
        />
      </BottomSheet>
      <ConfirmSheet
        isDestructive
        isOpen={clearSheet.isOpen}
        onClose={clearSheet.close}
        onConfirm={clearLocation}
        icon="restart"
        title={t('clear.title', { name })}
        message={t('clear.message')}
        confirmLabel={t('clear.confirm')}
      />
    </>
  );
};
