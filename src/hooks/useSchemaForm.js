import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useWording } from './useWording';

/** A form checked, on submit, by the schema that the server uses too. */
export const useSchemaForm = (schema, defaultValues) =>
  useForm({ resolver: zodResolver(schema), defaultValues });

/** One input of such a form, with its error in the learner's language. */
export const useInput = (form, name) => {
  const wording = useWording();
  const { field, fieldState } = useController({ control: form.control, name });
  const code = fieldState.error?.message;
  const error = code && wording.error({ code, message: code });
  return {
    value: field.value,
    error,
    onChange: value => {
      form.clearErrors(name);
      field.onChange(value);
    },
  };
};
