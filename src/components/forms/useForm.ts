import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormik, type FormikProps, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema } from 'yup';

import { describeError } from '../../i18n/describeError';
import { ApiError, hasErrorCode } from '../../services/api/errors';
import { useDevice } from '../../services/device';
import { markQueriesStale } from '../../services/offline';
import { askConfirmation } from '../feedback/ConfirmDialog';
import { useToast } from '../feedback/Toast';
import { FieldError } from './FieldError';

export interface FormSuccess {
  /** The toast's text. */
  message?: string;
  /** Adds a line to the toast: the write is saved on the phone and not yet sent. */
  isPending?: boolean;
  /** Replaces the default, which is to go back. */
  leave?: () => void;
}

interface FormOptions<Values> {
  initialValues: Values;
  schema: AnyObjectSchema;
  /**
   * Throw to show an error and keep the input: a `FieldError` beside its field, anything else above
   * the button. Return null to stay open without one.
   */
  onSubmit: (values: Values) => Promise<FormSuccess | null>;
  asksBeforeDiscard?: boolean;
}

export interface FormStatus {
  /** What the last submission threw, until a value changes. */
  submitError: unknown;
  submitErrorMessage: string | null;
  isSubmitting: boolean;
  submit: () => void;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  setValue: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void;
  setValues: FormikProps<Values>['setValues'];
  /** The `value`, `onChange` and `error` props of a field. */
  bindField: <Name extends keyof Values & string>(
    name: Name,
  ) => { value: Values[Name]; onChange: (value: Values[Name]) => void; error?: string };
}

/** Formik, with the behaviour of every form: one submission at a time, and no input lost. */
export function useForm<Values extends FormikValues>({
  initialValues,
  schema,
  onSubmit,
  asksBeforeDiscard = true,
}: FormOptions<Values>): Form<Values> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { crashReporter, haptics } = useDevice();
  const [submitError, setSubmitError] = useState<unknown>(null);
  // A ref, because the second tap of a double tap arrives before the next render.
  const phase = useRef<'editing' | 'submitting' | 'saved'>('editing');

  async function submitValues(values: Values): Promise<void> {
    setSubmitError(null);
    try {
      const success = await onSubmit(values);
      if (!success) return;
      phase.current = 'saved';
      const detail = success.isPending ? t('common.savedPending') : undefined;
      if (success.message) toast.showSuccess(success.message, detail);
      if (success.leave) success.leave();
      else navigation.goBack();
    } catch (error) {
      const isExpected = error instanceof ApiError || error instanceof FieldError;
      if (!isExpected) crashReporter.reportError(error);
      // An earlier attempt was applied although its response was lost.
      if (hasErrorCode(error, 'idempotency_key_reused')) markQueriesStale();
      haptics.notifyError();
      setSubmitError(error);
    }
  }

  const formik = useFormik({ initialValues, validationSchema: schema, onSubmit: submitValues });

  usePreventRemove(asksBeforeDiscard && (formik.dirty || formik.isSubmitting), async ({ data }) => {
    if (phase.current === 'submitting') return;
    const canLeave =
      phase.current === 'saved' ||
      (await askConfirmation({
        title: t('common.discard.title'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  async function submit(): Promise<void> {
    if (phase.current !== 'editing') return;
    phase.current = 'submitting';
    await formik.submitForm();
    if (phase.current === 'submitting') phase.current = 'editing';
  }

  const setValue: Form<Values>['setValue'] = (name, value) => {
    setSubmitError(null);
    void formik.setFieldValue(name, value);
  };

  const fieldError = submitError instanceof FieldError ? submitError : null;

  function getFieldError(name: string): string | undefined {
    if (fieldError?.fieldName === name) return fieldError.userMessage;
    // An error is withdrawn during a submission, so that each refused one scrolls to it again.
    const showsErrors = formik.submitCount > 0 && !formik.isSubmitting;
    return showsErrors ? formik.getFieldMeta(name).error : undefined;
  }

  return {
    values: formik.values,
    setValue,
    setValues: formik.setValues,
    bindField: (name) => ({
      value: formik.values[name],
      onChange: (value) => setValue(name, value),
      error: getFieldError(name),
    }),
    submitError,
    submitErrorMessage: submitError && !fieldError ? describeError(submitError) : null,
    isSubmitting: formik.isSubmitting,
    submit: () => void submit(),
  };
}
