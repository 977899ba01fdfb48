import { Page, PageHeader } from '../../widgets';

export const ImportPage = () => <Page header={<PageHeader title="Import" />} />;
