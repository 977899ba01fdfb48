import { useDispatch, useSelector } from 'react-redux';

import { changeReaderPower } from '../../actions/readerActions';
import { selectPowerDbm } from '../../selectors/readerSelectors';

/** Returns the `power` prop that shows and changes the power of every check. */
export const useStoredPower = () => {
  const dispatch = useDispatch();
  return {
    valueDbm: useSelector(selectPowerDbm),
    onChange: powerDbm => dispatch(changeReaderPower(powerDbm)),
  };
};
