import { useCallback } from 'react';

import { useFormatters } from './useFormatters';
import { useToast } from './useToast';

/** Returns a function that shows an error in the user's words, for a failure with no form. */
export const useErrorToast = () => {
  const { formatError } = useFormatters();
  const showToast = useToast();
  return useCallback(
    error => showToast(formatError(error), { isError: true }),
    [formatError, showToast]
  );
};
