import { View } from 'react-native';

import { DAMAGED_CODE } from '../../database';
import { createStylesHook } from '../../theme';
import { ErrorState, Logo, Page } from '../../widgets';
import { RepairPage } from './RepairPage';

/** Shown while the app opens an account's data, and when it cannot. */
export const LaunchPage = ({ error, onRetry, onRepair }) => {
  const styles = useStyles();

  if (error?.code === DAMAGED_CODE)
    return <RepairPage lostWork={error.details.lostWork} onRepair={onRepair} />;
  if (error) {
    return (
      <Page>
        <ErrorState error={error} onRetry={onRetry} />
      </Page>
    );
  }

  return (
    <View style={styles.splash}>
      <Logo size={96} />
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
