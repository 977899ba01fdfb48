import { FormField } from './FormField';
import { InputBox } from './InputBox';

/** A labelled text input. `trailing` sits inside the box; other props and `ref` go to `TextInput`. */
export const TextField = ({ label, hint, error, style, ...inputProps }) => (
  <FormField label={label} hint={hint} error={error} style={style}>
    <InputBox aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
  </FormField>
);
