import { useController } from 'react-hook-form';

// A list's error sits on the list or on one of its entries.
const firstMessage = (error) =>
  error &&
  (error.message ??
    error.root?.message ??
    (Array.isArray(error) ? error.map(firstMessage).find(Boolean) : undefined));

/** One field of a `useServerForm`: `{ value, onChange, onBlur, ref, error }`. */
export function useField(form, name) {
  const { field, fieldState } = useController({ control: form.control, name });
  return { ...field, error: firstMessage(fieldState.error) };
}
