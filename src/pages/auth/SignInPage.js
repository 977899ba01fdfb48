import { Page, PageHeader } from '../../widgets';

export const SignInPage = () => <Page header={<PageHeader title="SignIn" />} />;
