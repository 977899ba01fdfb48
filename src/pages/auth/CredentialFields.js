import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

/** The `email` and `password` fields of `form`. The keyboard's Next key moves between them. */
export const CredentialFields = ({ form, isNewPassword = false }) => {
  const passwordRef = useRef(null);

  return (
    <View style={styles.fields}>
      <EmailField
        {...form.getFieldProps('email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField {...form.getFieldProps('password')} ref={passwordRef} isNew={isNewPassword} />
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { gap: 16 },
});
