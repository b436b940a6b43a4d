import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import type { TextKey, Translate } from '@/i18n/translate';
import { useWording } from './use-wording';

type FieldTexts = Partial<Record<PropertyKey, TextKey>>;

function describe(issue: z.core.$ZodRawIssue, t: Translate, byField: FieldTexts): string {
  if (issue.input === '' || issue.input == null) return t('common.invalid.required');
  const own = byField[issue.path?.[0] ?? ''];
  if (own) return t(own);
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('common.invalid.tooLong', { max: Number(issue.maximum) });
  }
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return t('common.invalid.tooShort', { min: Number(issue.minimum) });
  }
  return t(issue.format === 'email' ? 'common.invalid.email' : 'common.invalid.general');
}

/** Keeps the first issue of each top-level field. */
function toFieldErrors<Input extends FieldValues>(issues: z.core.$ZodIssue[]): FieldErrors<Input> {
  const entries = issues.map(({ path, code, message }) => [path[0] ?? '', { type: code, message }]);
  return Object.fromEntries(entries.reverse());
}

/** A form validated by `schema`. `byField` has the error text of each field with rules of its own. */
export function useCheckedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  byField: FieldTexts = {}
): UseFormReturn<Input, unknown, Output> {
  const { t } = useWording();
  return useForm<Input, unknown, Output>({
    defaultValues,
    // Under Metro, @hookform/resolvers/zod would bundle a second copy of react-hook-form.
    resolver(values) {
      const result = schema.safeParse(values, { error: (issue) => describe(issue, t, byField) });
      return result.success
        ? { values: result.data, errors: {} }
        : { values: {}, errors: toFieldErrors<Input>(result.error.issues) };
    },
  });
}
