import { useSelector } from 'react-redux';

import { selectSyncStatus } from '../../selectors/syncSelectors';
import { TransferCard } from './TransferCard';

/** Tells a phone that has no lists yet that the account's data is arriving. */
export const DownloadCard = () => {
  const { transfer } = useSelector(selectSyncStatus);
  return transfer?.direction === 'download' ? <TransferCard transfer={transfer} /> : null;
};
