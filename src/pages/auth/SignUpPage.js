import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { object } from 'yup';

import { signUp } from '../../actions/accountActions';
import { useDiscardGuard } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { Button, DiscardChangesSheet, LegalLinks, PageHeader, Typography } from '../../widgets';
import { CredentialFields } from './CredentialFields';
import { EMAIL_SCHEMA, NEW_PASSWORD_SCHEMA } from './fieldSchemas';
import { FormPage } from './FormPage';
import { useAuthForm } from './useAuthForm';

const SCHEMA = object({ email: EMAIL_SCHEMA, password: NEW_PASSWORD_SCHEMA });

export const SignUpPage = ({ navigation, route }) => {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const form = useAuthForm({
    schema: SCHEMA,
    initialValues: { email: route.params.email, password: '' },
    onSubmit: values => dispatch(signUp(values)),
  });
  const discardGuard = useDiscardGuard(form.hasChanges);

  const returnToSignIn = () => {
    discardGuard.allowClose();
    navigation.popTo(ROUTE.SIGN_IN, { email: form.values.email });
  };

  return (
    <FormPage
      form={form}
      header={<PageHeader title={t('signUp.title')} />}
      icon="storefront-outline"
      heading={t('signUp.heading')}
      message={t('signUp.message')}
      submitLabel={t('signUp.title')}
    >
      <CredentialFields form={form} isNewPassword />
      {form.errorCode === 'email_taken' ? (
        <Button variant="secondary" label={t('signUp.signInInstead')} onPress={returnToSignIn} />
      ) : null}
      <View style={styles.agreement}>
        <Typography variant="caption" color="textMuted" align="center">
          {t('signUp.agreement')}
        </Typography>
        <LegalLinks />
      </View>
      <DiscardChangesSheet {...discardGuard.sheetProps} />
    </FormPage>
  );
};

const styles = StyleSheet.create({
  agreement: { marginTop: 'auto' },
});
