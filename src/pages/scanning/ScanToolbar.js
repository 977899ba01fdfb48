import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDisclosure, useIsNarrowScreen, useServices, useToast } from '../../hooks';
import { IconButton } from '../../widgets';
import { FeedbackSwitch, ReaderPowerChip, useStoredPower } from '../../widgets/reader';
import { DiscardSessionSheet } from '../../widgets/scanning';

/** The beep, the reader's power and Discard. */
export const ScanToolbar = memo(({ sessionId }) => {
  const { t } = useTranslation('scanning');
  const { scanner } = useServices();
  const showToast = useToast();
  const isNarrowScreen = useIsNarrowScreen();
  const power = useStoredPower();
  const discardSheet = useDisclosure();

  const requestDiscard = () => {
    scanner.pause();
    discardSheet.open();
  };

  const discardSession = async () => {
    await scanner.discardSession(sessionId);
    showToast(t('discard.done'));
  };

  return (
    <View style={styles.toolbar}>
      <View style={styles.chips}>
        <FeedbackSwitch
          settingName="isScanSoundOn"
          label={t('sound')}
          onIcon="volume-high"
          offIcon="volume-off"
          isIconOnly={isNarrowScreen}
        />
        <ReaderPowerChip power={power} />
      </View>
      <IconButton
        icon="trash-can-outline"
        color="textMuted"
        label={t('discard.open')}
        onPress={requestDiscard}
      />
      <DiscardSessionSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        onConfirm={discardSession}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // The touch targets extend into the gaps around the row.
  toolbar: { flexDirection: 'row', marginVertical: -7, marginEnd: -10 },
  chips: { flex: 1, flexDirection: 'row', gap: 8 },
});
