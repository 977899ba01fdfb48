import { useRoute } from '@react-navigation/native';

import { canEditResults } from '../../domain/sessions';
import { useCurrentTime } from '../../hooks';

/** Applies `canEditResults`, except on a page that was opened with `isReadOnly`. */
export const useCanEditResults = session => {
  const { isReadOnly } = useRoute().params;
  return canEditResults(session, useCurrentTime()) && !isReadOnly;
};
