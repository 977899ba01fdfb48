import { Page, PageHeader } from '../../widgets';

export const ReaderPage = () => <Page header={<PageHeader title="Reader" />} />;
