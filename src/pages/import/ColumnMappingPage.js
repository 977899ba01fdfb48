import { Page, PageHeader } from '../../widgets';

export const ColumnMappingPage = () => <Page header={<PageHeader title="ColumnMapping" />} />;
