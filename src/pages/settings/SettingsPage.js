import { Page, PageHeader } from '../../widgets';

export const SettingsPage = () => <Page header={<PageHeader title="Settings" isRoot />} />;
