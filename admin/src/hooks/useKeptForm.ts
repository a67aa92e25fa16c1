import { ApiError } from '@charity/rules/contract/errors';
import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef, useState, type SubmitEvent } from 'react';
import { useForm, type DefaultValues, type FieldErrors, type FieldValues, type Path } from 'react-hook-form';
import { useLocation } from 'react-router';
import type { z } from 'zod';
import { forgetUnsaved, keepUnsaved, useUnsavedStore } from '../stores/unsavedStore';
import { rebase } from '../utils/rebase';

interface Options<Values extends FieldValues, Output> {
  /** Names the form in storage. */
  key: string;
  label: string;
  /** What the server holds, as the form shows it. */
  saved: Values;
  schema: z.ZodType<Output, Values>;
  save: (output: Output) => Promise<unknown>;
  onSaved?: () => unknown;
  onInvalid?: (errors: FieldErrors<Values>) => void;
}

export interface FormStatus {
  submit: (event: SubmitEvent) => void;
  discard: () => void;
  clearFailure: () => void;
  failure: Error | null;
  isEdited: boolean;
  isSaving: boolean;
  isInvalid: boolean;
  wasSaved: boolean;
}

/** A form whose entries outlive a reload, a refusal and a newer version from the server, until they are saved. */
export function useKeptForm<Values extends FieldValues, Output>(options: Options<Values, Output>) {
  const { key, label, saved, schema, save, onSaved, onInvalid } = options;
  const { pathname } = useLocation();
  const [defaultValues] = useState(() => {
    const unsaved = useUnsavedStore.getState().forms[key];
    return rebase(unsaved?.base, unsaved?.typed, saved) as DefaultValues<Values>;
  });
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const isEdited = useUnsavedStore(({ forms }) => key in forms);
  const [failure, setFailure] = useState<Error | null>(null);
  const [saveCount, setSaveCount] = useState(0);
  const base = useRef(saved);
  const isSending = useRef(false);

  function remember() {
    const typed = form.getValues();
    if (isEqual(typed, base.current)) forgetUnsaved(key);
    else keepUnsaved(key, { label, path: pathname, base: base.current, typed: structuredClone(typed) });
  }
  const onEdit = useEffectEvent(remember);
  useEffect(() => {
    onEdit();
    return form.subscribe({ formState: { values: true }, callback: () => onEdit() });
  }, [form]);

  // Another tab with the same form may have replaced or dropped these entries in storage.
  const onLeave = useEffectEvent(() => isEqual(form.getValues(), base.current) || remember());
  useEffect(() => {
    const listener = () => onLeave();
    addEventListener('pagehide', listener);
    return () => removeEventListener('pagehide', listener);
  }, []);

  useEffect(() => {
    if (isEqual(base.current, saved)) return;
    const values = rebase(base.current, form.getValues(), saved);
    base.current = saved;
    form.reset(values);
  }, [form, saved, saveCount]);

  async function send(output: Output) {
    const saving = save(output);
    // Read once the save has started, which may have given the entries an id.
    const sent = structuredClone(form.getValues());
    try {
      await saving;
    } catch (error) {
      const field = error instanceof ApiError ? (error.reply.field as Path<Values> | undefined) : undefined;
      const { message } = error as Error;
      if (field && typeof form.getValues(field) === 'string')
        form.setError(field, { message }, { shouldFocus: true });
      else setFailure(error as Error);
      return;
    }
    // What was sent now counts as untouched, so it gives way to the server's tidied version of it.
    base.current = sent;
    remember();
    setSaveCount((count) => count + 1);
    onSaved?.();
  }

  function submit(event: SubmitEvent) {
    event.preventDefault();
    if (isSending.current) return;
    isSending.current = true;
    setFailure(null);
    remember();
    void form
      .handleSubmit(send, onInvalid)()
      .finally(() => (isSending.current = false));
  }

  function discard() {
    setFailure(null);
    form.reset(saved);
  }

  const status: FormStatus = {
    submit,
    discard,
    clearFailure: () => setFailure(null),
    failure,
    isEdited,
    isSaving: form.formState.isSubmitting,
    isInvalid: Object.keys(form.formState.errors).length > 0,
    wasSaved: saveCount > 0,
  };
  return { form, control: form.control, status };
}
