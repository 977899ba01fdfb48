import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectPowerDbm } from '../../../selectors/readerSelectors';

/**
 * Returns the `power` prop of a search. It follows the stored power and never changes it, because a
 * search ends at low power, at which the next sweep would miss most tags.
 */
export const useSearchPower = () => {
  const storedDbm = useSelector(selectPowerDbm);
  const [valueDbm, setValueDbm] = useState(storedDbm);
  useEffect(() => setValueDbm(storedDbm), [storedDbm]);
  return { valueDbm, onChange: setValueDbm };
};
