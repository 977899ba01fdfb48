import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { object } from 'yup';

import { deleteAccount } from '../../actions/accountActions';
import { BottomSheet, Button, ErrorBanner, Typography } from '../../widgets';
import { PASSWORD_SCHEMA } from './fieldSchemas';
import { PasswordField } from './PasswordField';
import { useAuthForm } from './useAuthForm';

const SCHEMA = object({ password: PASSWORD_SCHEMA });

// The form mounts with the sheet's content, so closing the sheet discards the typed password.
const DeletionForm = ({ email, onCancel }) => {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const form = useAuthForm({
    schema: SCHEMA,
    initialValues: { password: '' },
    onSubmit: ({ password }) => dispatch(deleteAccount(password)),
  });
  const passwordProps = form.getFieldProps('password');
  const isPasswordWrong = form.errorCode === 'credentials_invalid';

  return (
    <>
      <Typography color="textMuted">{t('deletion.confirm.message', { email })}</Typography>
      <PasswordField
        {...passwordProps}
        error={isPasswordWrong ? t('deletion.confirm.wrongPassword') : passwordProps.error}
      />
      <ErrorBanner error={form.formError} />
      <Button variant="danger" label={t('deletion.confirm.submit')} {...form.submitButtonProps} />
      <Button variant="secondary" label={t('common:actions.cancel')} onPress={onCancel} />
    </>
  );
};

export const DeleteAccountSheet = ({ isOpen, onClose, email }) => {
  const { t } = useTranslation('auth');

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('deletion.confirm.title')}>
      <DeletionForm email={email} onCancel={onClose} />
    </BottomSheet>
  );
};
