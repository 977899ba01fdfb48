import { Page, PageHeader } from '../../widgets';

export const ListDetailPage = () => <Page header={<PageHeader title="ListDetail" />} />;
