import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

const CHECK_FIELDS = { code: 'invalid', message: 'Please check the marked fields.' };

/**
 * A form checked by a schema from rules/. `onSubmit` gets the cleaned values and throws the API's
 * failure, whose `fields` go to their inputs. Whatever was typed stays.
 */
export function useServerForm({ schema, onSubmit, ...options }) {
  const form = useForm({ resolver: standardSchemaResolver(schema), ...options });
  const { isDirty, errors } = form.formState;
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const running = useRef(false);
  const uploads = useRef([]);

  async function send(values) {
    try {
      await onSubmit(values);
      form.reset(form.getValues());
    } catch (failure) {
      const fields = Object.entries(failure.fields ?? {}).filter(
        ([name]) => name.split(/[.[]/)[0] in form.getValues(),
      );
      fields.forEach(([name, message], index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
      );
      if (fields.length === 0) setRefusal(failure);
    }
  }

  async function submit() {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setRefusal(null);
    try {
      const uploaded = await Promise.all(uploads.current.splice(0));
      if (uploaded.every(Boolean)) await form.handleSubmit(send)();
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  // In a longer form, the faulty field may be scrolled out of sight.
  const pointsAtFields = Object.keys(errors).length > 0 && Object.keys(form.getValues()).length > 1;

  return {
    ...form,
    submit,
    busy,
    /** Why the last submit failed. */
    failure: refusal ?? (pointsAtFields ? CHECK_FIELDS : null),
    /** As `failure`, but only what no field shows. */
    refusal,
    unsaved: isDirty && !busy,
    /** Holds a submit until `upload` resolves, and stops it if that is to false. */
    waitFor(upload) {
      uploads.current.push(upload);
      upload.then(() => (uploads.current = uploads.current.filter((other) => other !== upload)));
    },
  };
}
