import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../../hooks';
import { ROUTE } from '../../navigation/routes';

/** Returns `findItem(epc)`, which opens Find item for a missing item of the open session. */
export const useFindItem = sessionId => {
  const { scanner } = useServices();
  const navigation = useNavigation();

  return useCallback(
    epc => {
      // The inventory must stop before the search starts, because a stop also ends a search.
      scanner.pause();
      navigation.navigate(ROUTE.FIND_ITEM, { sessionId, epc });
    },
    [navigation, scanner, sessionId]
  );
};
