import { Introduction } from './Introduction';
import { PhoneSection } from './PhoneSection';
import { ReaderSection } from './ReaderSection';
import { SamplesSection } from './SamplesSection';
import { ServerSection } from './ServerSection';
import { StoreSection } from './StoreSection';

/** Controls for the stand-ins, beside the phone frame. */
export const DevPanel = ({ standIns }) => (
  <>
    <a href="#introduction">Demo login and simulator ↓</a>
    <Introduction standIns={standIns} />
    <SamplesSection standIns={standIns} />
    <ReaderSection standIns={standIns} />
    <PhoneSection standIns={standIns} />
    <StoreSection standIns={standIns} />
    <ServerSection standIns={standIns} />
  </>
);
