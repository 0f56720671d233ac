import { joiResolver } from '@hookform/resolvers/joi';
import { useForm } from 'react-hook-form';

import { setServerFieldErrors } from '../utils/validation';

/**
 * Creates a form that validates with `schema` and submits its values to `mutation`.
 * `fieldByErrorCode` names the field under which an API error appears; any other error appears
 * above the submit button. `submitProps` are props of FormScreen.
 */
export function useMutationForm({
  schema,
  defaultValues,
  mutation,
  fieldByErrorCode = {},
  onSuccess,
  onInvalid,
}) {
  const form = useForm({ resolver: joiResolver(schema), defaultValues });

  function showFieldErrors(error) {
    setServerFieldErrors(form, error);
    const fieldName = fieldByErrorCode[error.code];
    if (fieldName) {
      form.setError(fieldName, { message: `errors.${error.code}` }, { shouldFocus: true });
    }
  }

  const submitForm = form.handleSubmit((values) => {
    // The keyboard's return key stays enabled while the submit button is busy.
    if (!mutation.isPending) mutation.mutate(values, { onSuccess, onError: showFieldErrors });
  }, onInvalid);

  /** Returns the props of a field whose return key moves the focus to `fieldName`. */
  function getNextFieldProps(fieldName) {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(fieldName),
    };
  }

  return {
    form,
    getNextFieldProps,
    lastFieldProps: { returnKeyType: 'go', onSubmitEditing: submitForm },
    submitProps: {
      onSubmit: submitForm,
      isSubmitting: mutation.isPending,
      submitError: fieldByErrorCode[mutation.error?.code] ? null : mutation.error,
    },
  };
}
