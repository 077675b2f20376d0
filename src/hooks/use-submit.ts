import { useRef } from 'react';
import {
  get,
  useFormState,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';

import { asProblemCode, problemOf } from '@/contract/problems';

import { useProblemText } from './use-shop';

/** Where a problem goes that belongs to no one field. */
export const WHOLE_FORM = 'wholeForm';

interface Submission {
  submit(): void;
  /** The message for a problem with the whole form, such as a failed write. */
  problem: string | undefined;
}

/** Checks and saves a form, one save at a time. A refusal shows under the field that caused it. */
export function useSubmit<Typed extends FieldValues, Entry>(
  form: UseFormReturn<Typed, unknown, Entry>,
  save: (entry: Entry) => Promise<void>,
): Submission {
  const explain = useProblemText();
  const saving = useRef(false);
  const { errors } = useFormState({ control: form.control });
  const whole: { message: string } | undefined = get(errors, WHOLE_FORM);

  const report = (error: unknown): void => {
    const { code, field } = problemOf(error);
    const place = field && get(form.getValues(), field) !== undefined ? field : WHOLE_FORM;
    form.setError(place as Path<Typed>, { message: code }, { shouldFocus: true });
  };

  return {
    problem: whole && explain(asProblemCode(whole.message)),
    submit() {
      if (saving.current) return;
      saving.current = true;
      const attempt = form.handleSubmit((entry) => save(entry).catch(report));
      void attempt().finally(() => (saving.current = false));
    },
  };
}
