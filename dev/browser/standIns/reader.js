import { createReaderSimulation } from '../../reader';
import { loadOpenSession } from '../../standIns/loadOpenSession';

export const createReaderStandIn = ({ storage, keychain }) =>
  createReaderSimulation({ loadOpenSession: () => loadOpenSession({ storage, keychain }) });
