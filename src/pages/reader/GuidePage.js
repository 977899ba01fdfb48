import { Page, PageHeader } from '../../widgets';

export const GuidePage = () => <Page header={<PageHeader title="Guide" />} />;
