import { Page, PageHeader } from '../../widgets';

export const DeleteAccountPage = () => <Page header={<PageHeader title="DeleteAccount" />} />;
