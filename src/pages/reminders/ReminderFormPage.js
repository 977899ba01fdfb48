import { Page, PageHeader } from '../../widgets';

export const ReminderFormPage = () => <Page header={<PageHeader title="ReminderForm" />} />;
