import { Page, PageHeader } from '../../widgets';

export const SubscriptionPage = () => <Page header={<PageHeader title="Subscription" />} />;
