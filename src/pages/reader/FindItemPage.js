import { Page, PageHeader } from '../../widgets';

export const FindItemPage = () => <Page header={<PageHeader title="FindItem" />} />;
