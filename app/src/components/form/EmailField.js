import { TextField } from './TextField';

export function EmailField({ form, ...props }) {
  return (
    <TextField
      form={form}
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      onSubmitEditing={form.submit}
      {...props}
    />
  );
}
