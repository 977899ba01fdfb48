import { Page, PageHeader } from '../../widgets';

export const ImportIssuesPage = () => <Page header={<PageHeader title="ImportIssues" />} />;
