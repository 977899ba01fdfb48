import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { object } from 'yup';

import { confirmPasswordReset } from '../../actions/accountActions';
import { Banner } from '../../widgets';
import { NEW_PASSWORD_SCHEMA, RESET_CODE_SCHEMA } from './fieldSchemas';
import { FormPage } from './FormPage';
import { PasswordField } from './PasswordField';
import { useAuthForm } from './useAuthForm';

const SCHEMA = object({ code: RESET_CODE_SCHEMA, password: NEW_PASSWORD_SCHEMA });

export const NewPasswordStep = ({ header, code, onRestart }) => {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const form = useAuthForm({
    schema: SCHEMA,
    initialValues: { code, password: '' },
    onSubmit: values => dispatch(confirmPasswordReset(values)),
  });
  const codeError = form.getFieldProps('code').error;
  const hasCodeExpired = form.errorCode === 'reset_code_invalid';

  return (
    <FormPage
      form={form}
      header={header}
      icon="key-outline"
      heading={t('reset.password.heading')}
      message={t('reset.password.message')}
      submitLabel={t('reset.password.submit')}
    >
      {codeError ? (
        <Banner
          role="alert"
          tone="missing"
          message={hasCodeExpired ? t('reset.password.codeExpired') : codeError}
          action={{ label: t('reset.password.restart'), onPress: onRestart }}
        />
      ) : null}
      <PasswordField
        isNew
        autoFocus
        label={t('fields.newPassword')}
        {...form.getFieldProps('password')}
      />
    </FormPage>
  );
};
