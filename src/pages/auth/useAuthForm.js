import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import limits from '../../domain/limits.json';
import { useAsyncAction, useFormatters } from '../../hooks';

const FIELD_NAMES_BY_ERROR_CODE = {
  credentials_invalid: 'password',
  email_invalid: 'email',
  email_taken: 'email',
  reset_code_invalid: 'code',
  reset_unconfirmed: 'code',
};

/**
 * Connects a form to the request that it sends. A refusal that concerns one field shows under
 * that field until the user types again; any other failure is `formError`.
 *
 * @param {object} options
 * @param {import('yup').ObjectSchema} options.schema
 * @param {object} options.initialValues
 * @param {(values: object) => Promise<void>} options.onSubmit Receives the values cast by `schema`.
 */
export const useAuthForm = ({ schema, initialValues, onSubmit }) => {
  const { t } = useTranslation('auth');
  const { formatError } = useFormatters();
  const submission = useAsyncAction();
  const { values, dirty, errors, submitCount, resetForm, setFieldValue, submitForm } = useFormik({
    initialValues,
    enableReinitialize: true,
    validationSchema: schema,
    onSubmit: submittedValues => submission.run(() => onSubmit(schema.cast(submittedValues))),
  });
  const refusedFieldName = FIELD_NAMES_BY_ERROR_CODE[submission.error?.code];

  const getFieldError = name => {
    if (submitCount > 0 && errors[name])
      return t(`validation.${errors[name]}`, { replace: limits });
    return name === refusedFieldName ? formatError(submission.error) : null;
  };

  const getFieldProps = name => ({
    value: values[name],
    error: getFieldError(name),
    onChangeText: text => {
      submission.clearError();
      setFieldValue(name, text);
    },
    onSubmitEditing: submitForm,
    enterKeyHint: 'go',
  });

  const dismissKeyboardAndSubmit = () => {
    // The keyboard can cover the error that follows.
    Keyboard.dismiss();
    submitForm();
  };

  const clearForm = () => {
    submission.clearError();
    resetForm();
  };

  return {
    values,
    hasChanges: dirty,
    errorCode: submission.error?.code,
    clearForm,
    getFieldProps,
    formError: refusedFieldName ? null : submission.error,
    submitButtonProps: { isLoading: submission.isRunning, onPress: dismissKeyboardAndSubmit },
  };
};
