import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { object } from 'yup';

import { signIn } from '../../actions/accountActions';
import { useServices } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { selectSignOutReason } from '../../selectors/accountSelectors';
import { Banner, Button, ErrorBanner, Logo, Page, Typography } from '../../widgets';
import { CredentialFields } from './CredentialFields';
import { EMAIL_SCHEMA, PASSWORD_SCHEMA } from './fieldSchemas';
import { LanguageSwitch } from './LanguageSwitch';
import { useAuthForm } from './useAuthForm';

const SCHEMA = object({ email: EMAIL_SCHEMA, password: PASSWORD_SCHEMA });
const TONES_BY_SIGN_OUT_REASON = { expired: 'warning', deleted: 'extra', lost: 'warning' };

export const SignInPage = ({ navigation, route }) => {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const { previousEmail } = useServices().account;
  const signOutReason = useSelector(selectSignOutReason);
  const form = useAuthForm({
    schema: SCHEMA,
    initialValues: { email: route.params?.email ?? previousEmail ?? '', password: '' },
    onSubmit: values => dispatch(signIn(values)),
  });
  const openPage = routeName => navigation.navigate(routeName, { email: form.values.email });
  const signUpAction = { label: t('signUp.title'), onPress: () => openPage(ROUTE.SIGN_UP) };

  return (
    <Page contentStyle={styles.content}>
      <View style={styles.topSpace} />
      <View style={styles.brand}>
        <View style={styles.logoRow}>
          <Logo size={60} />
          <LanguageSwitch />
        </View>
        <Typography role="heading" aria-level={1} variant="title" size={32} style={styles.name}>
          {t('common:appName')}
        </Typography>
        <Typography color="textMuted">{t('signIn.tagline')}</Typography>
      </View>
      {signOutReason ? (
        <Banner
          role="status"
          tone={TONES_BY_SIGN_OUT_REASON[signOutReason]}
          title={t(`signIn.${signOutReason}.title`)}
          message={t(`signIn.${signOutReason}.message`)}
          action={signOutReason === 'lost' ? signUpAction : undefined}
        />
      ) : null}
      <View style={styles.form}>
        <CredentialFields form={form} />
        <Button
          isCompact
          variant="text"
          label={t('signIn.forgotPassword')}
          style={styles.trailing}
          onPress={() => openPage(ROUTE.RESET_PASSWORD)}
        />
        <ErrorBanner error={form.formError} style={styles.error} />
        <Button label={t('signIn.submit')} {...form.submitButtonProps} />
      </View>
      <View style={styles.footer}>
        <Typography size={14} color="textMuted">
          {t('signIn.newUser')}
        </Typography>
        <Button isCompact variant="text" {...signUpAction} />
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: 24, paddingTop: 4 },
  // On a short screen this collapses, which keeps the submit button in view.
  topSpace: { flexGrow: 1, maxHeight: 40 },
  logoRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  trailing: { alignSelf: 'flex-end' },
  brand: { paddingBottom: 12 },
  name: { marginTop: 16 },
  form: { paddingTop: 12 },
  error: { marginBottom: 12 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    marginTop: 'auto',
  },
});
