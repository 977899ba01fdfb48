import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks';
import { SYNC_STATE } from '../../selectors/syncSelectors';
import { createStylesHook, RADIUS } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { SyncSheet } from './SyncSheet';
import { useSyncSummary } from './useSyncSummary';

/** The header's mark. It is absent while everything is synced, and has a dot while changes wait. */
export const SyncIndicator = () => {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const sheet = useDisclosure();
  const { syncState, icon, tone, pendingCount, summaryText } = useSyncSummary();

  return (
    <>
      {syncState === SYNC_STATE.SYNCED ? null : (
        <Touchable
          aria-label={t('indicatorLabel', { summary: summaryText })}
          onPress={sheet.open}
          style={styles.button}
        >
          <View>
            <Icon name={icon} color={tone ?? 'textMuted'} />
            {pendingCount > 0 ? <View style={styles.dot} /> : null}
          </View>
        </Touchable>
      )}
      <SyncSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
};

const useStyles = createStylesHook(colors => ({
  button: { alignItems: 'center' },
  dot: {
    position: 'absolute',
    top: -2,
    end: -5,
    width: 12,
    height: 12,
    borderRadius: RADIUS.PILL,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
