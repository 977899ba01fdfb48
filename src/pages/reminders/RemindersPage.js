import { Page, PageHeader } from '../../widgets';

export const RemindersPage = () => <Page header={<PageHeader title="Reminders" isRoot />} />;
