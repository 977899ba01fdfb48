import { Page, PageHeader } from '../../widgets';

export const ResultsPage = () => <Page header={<PageHeader title="Results" />} />;
