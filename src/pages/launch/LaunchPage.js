import { View } from 'react-native';

import { createStylesHook } from '../../theme';
import { ErrorState, Logo, Page } from '../../widgets';

/** Shown while the app opens an account's data, and when it cannot. */
export const LaunchPage = ({ error, onRetry }) => {
  const styles = useStyles();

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
