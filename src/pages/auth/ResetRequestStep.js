import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { object } from 'yup';

import { requestPasswordReset } from '../../actions/accountActions';
import { EmailField } from './EmailField';
import { EMAIL_SCHEMA } from './fieldSchemas';
import { FormPage } from './FormPage';
import { useAuthForm } from './useAuthForm';

const SCHEMA = object({ email: EMAIL_SCHEMA });

export const ResetRequestStep = ({ header, email, onSent }) => {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const form = useAuthForm({
    schema: SCHEMA,
    initialValues: { email },
    onSubmit: async values => {
      await dispatch(requestPasswordReset(values.email));
      onSent();
    },
  });

  return (
    <FormPage
      form={form}
      header={header}
      icon="lock-reset"
      heading={t('reset.request.heading')}
      message={t('reset.request.message')}
      submitLabel={t('reset.request.submit')}
    >
      <EmailField autoFocus {...form.getFieldProps('email')} />
    </FormPage>
  );
};
