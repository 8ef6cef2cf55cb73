import { toNestErrors } from '@hookform/resolvers';
import type { I18n } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import { useRef } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { problemsIn } from './form-errors';
import { issueText, parseOptions } from './issue-text';
import { useErrorText } from './use-error-text';

export type SchemaForm<Values extends FieldValues, Parsed> = UseFormReturn<
  Values,
  unknown,
  Parsed
> & {
  /** Makes a press handler that validates, saves once, and shows what `save` throws. */
  submit: (save: (values: Parsed) => unknown) => () => Promise<void>;
  /** What to say beside the submit button when the form was not saved. */
  formError: string | undefined;
};

export function useSchemaForm<Values extends FieldValues, Parsed>(
  schema: ZodType<Parsed, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): SchemaForm<Values, Parsed> {
  const { t, i18n } = useLingui();
  const errorText = useErrorText();
  const saving = useRef(false);
  const form = useForm<Values, unknown, Parsed>({
    defaultValues,
    resolver: schemaResolver(schema, i18n),
  });

  function showFailure(error: unknown) {
    const field = error instanceof Error && 'field' in error ? error.field : undefined;
    const name = isPathIn(form.getValues(), field) ? field : 'root';
    form.setError(name, { type: 'save', message: errorText(error) }, { shouldFocus: true });
  }

  const submit = (save: (values: Parsed) => unknown) => async () => {
    if (saving.current) return;
    saving.current = true;
    await form
      .handleSubmit((values) => save(values))()
      .catch(showFailure);
    saving.current = false;
  };

  const problems = problemsIn(form.formState.errors);
  const pointer = problems.length > 0 ? t`Check the marked fields.` : undefined;
  const formError = problems.find((problem) => !problem.hasField)?.message ?? pointer;

  return { ...form, submit, formError };
}

function isPathIn<Values extends FieldValues>(
  values: Values,
  path: unknown,
): path is FieldPath<Values> {
  return typeof path === 'string' && get(values, path) !== undefined;
}

// Not "root": react-hook-form drops a resolver's error of that name, and submits.
const WHOLE_FORM = 'wholeForm';

// zodResolver would lose an issue's params, which its sentence needs.
function schemaResolver<Values extends FieldValues, Parsed>(
  schema: ZodType<Parsed, Values>,
  i18n: I18n,
): Resolver<Values, unknown, Parsed> {
  return (values, _context, options) => {
    const result = schema.safeParse(values, parseOptions);
    if (result.success) return { values: result.data, errors: {} };

    const errors: Record<string, FieldError> = {};
    for (const issue of result.error.issues) {
      errors[issue.path.join('.') || WHOLE_FORM] ??= {
        type: issue.code,
        message: issueText(issue, i18n),
      };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}
