import { getIn, setIn, useFormik } from 'formik';
import { ValidationError } from 'yup';

import { useLocalization } from '../context/LocalizationContext';
import { getValidationIssues } from '../functions/domain/schemas/validationIssues';
import { useAction } from './useAction';

/** Returns the first issue of each invalid field, nested like `values`. */
function findIssues(schema, values) {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return getValidationIssues(error).reduceRight((issues, issue) => setIn(issues, issue.path, issue), {});
  }
}

/**
 * A Formik form validated by a Yup `schema`, with translated errors. `onSubmit` receives the values as the schema
 * normalises them, and `submission` is its `useAction` state.
 */
export function useForm({ schema, initialValues, onSubmit }) {
  const { t } = useLocalization();
  const submission = useAction((values) => onSubmit(schema.cast(values, { stripUnknown: true })));
  const formik = useFormik({
    initialValues,
    validate: (values) => findIssues(schema, values),
    onSubmit: submission.run,
  });

  function getFieldError(name) {
    const issue = getIn(formik.errors, name);
    const isShown = formik.submitCount > 0 || getIn(formik.touched, name);
    return isShown && issue?.code ? t(`validation.${issue.code}`, { limit: issue.limit }) : undefined;
  }

  function getTextFieldProps(name) {
    return {
      value: getIn(formik.values, name),
      error: getFieldError(name),
      onChangeText: (text) => formik.setFieldValue(name, text),
      onBlur: () => formik.setFieldTouched(name),
    };
  }

  function getChoiceProps(name) {
    return {
      value: getIn(formik.values, name),
      error: getFieldError(name),
      onChange: (value) => formik.setFieldValue(name, value),
    };
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    hasSubmittedErrors: formik.submitCount > 0 && !formik.isValid,
    setFieldValue: formik.setFieldValue,
    setValues: formik.setValues,
    resetForm: formik.resetForm,
    submitForm: formik.submitForm,
    getFieldError,
    getTextFieldProps,
    getChoiceProps,
    submission,
  };
}
