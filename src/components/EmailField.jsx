import TextField from './TextField';

export default function EmailField(fieldProps) {
  return (
    <TextField
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
