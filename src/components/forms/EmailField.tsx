import { TextField, type TextFieldProps } from './TextField';

export function EmailField(props: TextFieldProps) {
  return (
    <TextField
      {...props}
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
