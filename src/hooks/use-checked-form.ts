import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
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

/** A form that a schema of core/ checks. `byField` words the rules that aren't about length. */
export function useCheckedForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
  byField: FieldTexts = {}
): UseFormReturn<Typed, unknown, Checked> {
  const { t } = useWording();
  return useForm({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describe(issue, t, byField) }),
  });
}
