import { Page, PageHeader } from '../../widgets';

export const ResetPasswordPage = () => <Page header={<PageHeader title="ResetPassword" />} />;
