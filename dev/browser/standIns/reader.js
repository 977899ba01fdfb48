import { createReaderSimulation } from '../../reader';
import { loadOpenCheck } from '../../standIns/loadOpenCheck';

export const createReaderStandIn = ({ storage, keychain }) =>
  createReaderSimulation({ loadOpenCheck: () => loadOpenCheck({ storage, keychain }) });
