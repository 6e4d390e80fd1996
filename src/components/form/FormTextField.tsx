import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

interface Props<Values> extends TextFieldProps {
  form: FormikProps<Values>;
  name: keyof Values & string;
}

/** A TextField bound to a Formik field. Its error appears once the field has been left or the form submitted. */
export function FormTextField<Values>({ form, name, ...props }: Props<Values>): ReactElement {
  const { value, touched, error } = form.getFieldMeta<string>(name);
  return (
    <TextField
      value={value}
      errorMessage={touched ? error : undefined}
      onChangeText={(text) => void form.setFieldValue(name, text)}
      onBlur={() => void form.setFieldTouched(name)}
      {...props}
    />
  );
}
