import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { object } from 'yup';

import { requestPasswordReset, verifyResetCode } from '../../actions/accountActions';
import limits from '../../domain/limits.json';
import { useAsyncAction, useToast } from '../../hooks';
import { Button, ErrorBanner, TextField } from '../../widgets';
import { RESET_CODE_SCHEMA } from './fieldSchemas';
import { FormPage } from './FormPage';
import { useAuthForm } from './useAuthForm';

const SCHEMA = object({ code: RESET_CODE_SCHEMA });

export const ResetCodeStep = ({ header, email, onVerified, onRestart }) => {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const showToast = useToast();
  const resending = useAsyncAction();
  const form = useAuthForm({
    schema: SCHEMA,
    initialValues: { code: '' },
    onSubmit: async ({ code }) => {
      await dispatch(verifyResetCode(code));
      onVerified(code);
    },
  });

  const resendCode = () =>
    resending.run(async () => {
      await dispatch(requestPasswordReset(email));
      form.clearForm();
      showToast(t('reset.code.resent'));
    });

  return (
    <FormPage
      form={form}
      header={header}
      icon="email-outline"
      heading={t('reset.code.heading')}
      message={t('reset.code.message', { email, resetCodeLength: limits.resetCodeLength })}
      submitLabel={t('common:actions.continue')}
    >
      <TextField
        autoFocus
        label={t('fields.code')}
        hint={t('reset.code.hint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.getFieldProps('code')}
      />
      <ErrorBanner error={resending.error} />
      <View style={styles.links}>
        <Button
          isCompact
          variant="text"
          label={t('reset.code.resend')}
          isLoading={resending.isRunning}
          onPress={resendCode}
        />
        <Button isCompact variant="text" label={t('reset.code.changeEmail')} onPress={onRestart} />
      </View>
    </FormPage>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
});
