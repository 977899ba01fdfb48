import { Page, PageHeader } from '../../widgets';

export const LiveTagsPage = () => <Page header={<PageHeader title="LiveTags" />} />;
