import type { Identification } from '@varda/core/identify/identification';
import type { Translate } from './translate';

interface IdentificationLabels {
  title: string;
  /** The model's name for the subject, if the confidence is too low to use it as the title. */
  guess: string | null;
}

export function getIdentificationLabels(
  { name, type, confidence }: Identification,
  t: Translate
): IdentificationLabels {
  if (confidence !== 'low') return { title: name, guess: null };
  return {
    title: t('camera.confidence.low'),
    guess: type === 'unknown' ? null : t('camera.guess', { name }),
  };
}
