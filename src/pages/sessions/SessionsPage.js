import { Page, PageHeader } from '../../widgets';

export const SessionsPage = () => <Page header={<PageHeader title="Sessions" isRoot />} />;
