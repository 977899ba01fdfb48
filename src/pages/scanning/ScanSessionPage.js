import { Page, PageHeader } from '../../widgets';

export const ScanSessionPage = () => <Page header={<PageHeader title="ScanSession" />} />;
