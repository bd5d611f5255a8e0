import { TextField, type TextFieldProps } from '@tendero/ui';
import { useField, useFormikContext } from 'formik';

export interface FormTextFieldProps extends TextFieldProps {
  name: string;
}

export const FormTextField = ({ name, ...props }: FormTextFieldProps) => {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<string>(name);
  const { submitCount } = useFormikContext();
  return (
    <TextField
      value={value}
      onChangeText={(text) => void setValue(text)}
      onBlur={() => void setTouched(true)}
      error={touched || submitCount > 0 ? error : undefined}
      {...props}
    />
  );
};
