import { createErrorMap } from "@foyer/contract/errors/validation";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import type { DefaultValues, FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type * as z from "zod";
import { deleteFormDraft, getFormDraft, saveFormDraft } from "../../services/formDrafts";
import type { DraftName } from "../../services/formDrafts";
import { getErrorMessage, RequestError } from "../../services/requestError";
import { useLanguage } from "../../translations/i18n";
import { findFieldName, flattenErrors } from "./formErrors";
import { useDiscardGuard } from "./useDiscardGuard";

const SHORT_FORM_FIELD_COUNT = 4;

interface SchemaFormOptions<Values extends FieldValues, Result> {
  schema: z.ZodType<unknown, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** Receives the schema's input values, which is what the API takes. */
  onSubmit: (values: NoInfer<Values>) => Result | Promise<Result>;
  onSuccess?: (result: Result, values: NoInfer<Values>) => unknown;
  /** Whether leaving with unsaved changes asks first. */
  isGuarded?: boolean;
  /** Stores every change on the device until the form is submitted, and starts from what is stored. */
  draftName?: DraftName;
}

export interface SchemaForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submitForm: () => Promise<void>;
  /** The failure to show above the submit button. */
  submitError: string | null;
  isUploading: boolean;
  /** Blocks submission until `upload` has settled. */
  trackUpload: <Result>(upload: Promise<Result>) => Promise<Result>;
  confirmDiscard: () => Promise<boolean>;
  /** Returns to `defaultValues` and removes every error. */
  clearForm: () => void;
  /** Names of the mounted fields, maintained by `useField`. */
  fieldNames: Set<string>;
  draftName: DraftName | undefined;
}

export function useSchemaForm<Values extends FieldValues, Result>({
  schema,
  defaultValues,
  onSubmit,
  onSuccess,
  isGuarded = true,
  draftName,
}: SchemaFormOptions<Values, Result>): SchemaForm<Values> {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useForm<Values>({
    defaultValues: { ...defaultValues, ...getFormDraft(draftName).values },
    resolver: zodResolver(schema, { error: createErrorMap(language) }, { raw: true }),
  });
  const { isDirty, errors } = form.formState;
  const [fieldNames] = useState(() => new Set<string>());
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [uploadCount, setUploadCount] = useState(0);
  const isSubmittingRef = useRef(false);
  const isSavedRef = useRef(false);
  const hasChanges = (isDirty && !draftName) || uploadCount > 0;
  const confirmDiscard = useDiscardGuard(isGuarded && hasChanges, isSavedRef);

  useEffect(() => {
    isSavedRef.current = false;
  }, [hasChanges]);

  const { subscribe } = form;
  useEffect(() => {
    if (!draftName) return;
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        // A field array reports its values again after the reset that follows a submission.
        if (!isSavedRef.current) saveFormDraft(draftName, { values });
      },
    });
  }, [draftName, subscribe]);

  function showFailure(error: unknown): void {
    const fieldMessages = Object.entries((error instanceof RequestError && error.fields) || {});
    if (fieldMessages.length === 0) setFailureMessage(getErrorMessage(error));
    fieldMessages.forEach(([path, message], index) => {
      const name = findFieldName(fieldNames, path) as FieldPath<Values> | undefined;
      if (name) form.setError(name, { type: "server", message }, { shouldFocus: index === 0 });
      else setFailureMessage(message);
    });
  }

  async function saveValues(values: Values): Promise<void> {
    const result = await onSubmit(values);
    isSavedRef.current = true;
    if (draftName) deleteFormDraft(draftName);
    form.reset(values);
    await onSuccess?.(result, values);
  }

  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current || uploadCount > 0) return;
    isSubmittingRef.current = true;
    setFailureMessage(null);
    await form.handleSubmit(saveValues)().catch(showFailure);
    isSubmittingRef.current = false;
  }

  function trackUpload<Uploaded>(upload: Promise<Uploaded>): Promise<Uploaded> {
    setUploadCount((count) => count + 1);
    return upload.finally(() => setUploadCount((count) => count - 1));
  }

  function clearForm(): void {
    form.reset(defaultValues);
    setFailureMessage(null);
  }

  function getValidationSummary(): string | null {
    const messages = Object.entries(flattenErrors(errors));
    const hiddenMessage = messages.find(([path]) => !findFieldName(fieldNames, path))?.[1];
    // In a long form, the invalid field may be scrolled out of view.
    const needsSummary = messages.length > 0 && fieldNames.size > SHORT_FORM_FIELD_COUNT;
    return hiddenMessage ?? (needsSummary ? t("common.form.checkFields") : null);
  }

  return {
    ...form,
    submitForm,
    submitError: failureMessage ?? getValidationSummary(),
    isUploading: uploadCount > 0,
    trackUpload,
    confirmDiscard,
    clearForm,
    fieldNames,
    draftName,
  };
}
