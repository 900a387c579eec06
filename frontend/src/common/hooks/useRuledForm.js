import { getIn, useFormik } from 'formik';
import { useRef, useState } from 'react';

/**
 * A form whose errors show by their fields from the first try at submitting.
 *
 * @param check gives `{values}` or `{errors}` by path, as `checkForm` in rules/fields does
 * @param onSubmit is given the cleaned values. If it gives `{error}`, as a mutation does, the
 *   server's reason shows by its field, or else as `failure`.
 */
export function useRuledForm({ initialValues, check, onSubmit }) {
  const inputs = useRef(new Map());
  const [refusal, setRefusal] = useState(null);
  const [wasTried, setWasTried] = useState(false);
  const formik = useFormik({ initialValues, onSubmit });
  const { values } = formik;

  const serverError = refusal?.values === values ? refusal.error : null;
  const errors = { ...serverError?.fields, ...(wasTried && check(values).errors) };

  /** Gives whether one of the paths has an input on screen. */
  function focusFirst(paths) {
    const first = [...inputs.current].find(([path, input]) => input && paths.includes(path));
    first?.[1].focus();
    return Boolean(first);
  }

  /** Shows the errors under the paths that start so, and gives whether there are none. */
  function passes(prefix = '') {
    const paths = Object.keys(check(values).errors ?? {}).filter((path) => path.startsWith(prefix));
    setWasTried(paths.length > 0);
    focusFirst(paths);
    return paths.length === 0;
  }

  async function submit() {
    if (formik.isSubmitting || !passes()) return;
    setRefusal(null);
    formik.setSubmitting(true);
    const error = (await onSubmit(check(values).values))?.error;
    formik.setSubmitting(false);
    if (error)
      setRefusal({ values, error, isByField: focusFirst(Object.keys(error.fields ?? {})) });
  }

  return {
    values,
    errors,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    failure: refusal?.isByField ? null : serverError,
    set: formik.setFieldValue,
    reset: formik.resetForm,
    passes,
    submit,
    /** The props of a TextField. */
    field: (path) => ({
      ref: (input) => void inputs.current.set(path, input),
      value: getIn(values, path) ?? '',
      onChangeText: (text) => formik.setFieldValue(path, text),
      error: errors[path],
    }),
  };
}
