import { Page, PageHeader } from '../../widgets';

export const SignUpPage = () => <Page header={<PageHeader title="SignUp" />} />;
