import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../hooks';
import { ROUTE } from './routes';

/** Opens Scan session with the list and filter of a notification that the user pressed. */
export const useReminderPresses = () => {
  const navigation = useNavigation();
  const { notifications } = useServices();

  useEffect(
    () =>
      notifications.onPress(({ listId, filter }) => {
        // The stack never holds two Scan session pages, because they would share one scanner.
        if (navigation.getState().routes.some(({ name }) => name === ROUTE.SCAN_SESSION)) {
          navigation.popTo(ROUTE.TABS);
        }
        navigation.push(ROUTE.SCAN_SESSION, { listId, filter });
      }),
    [navigation, notifications]
  );
};
