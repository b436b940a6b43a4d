import type { Language } from '@varda/core/language';
import type { IdentifyAnswer, IdentifyInput } from '@varda/server/identify/prompt';

type SampleText = Pick<IdentifyAnswer, 'name' | 'classification' | 'appearance' | 'occurrence'>;

const SAMPLE_TEXTS: Record<Language, SampleText> = {
  en: {
    name: 'Mountain avens (sample)',
    classification:
      'This is a sample answer, the same for every photo: mountain avens, Iceland’s national flower.',
    appearance: 'It is a low, mat-forming shrub with eight white petals and a yellow centre.',
    occurrence: 'It grows on gravel and heaths.',
  },
  de: {
    name: 'Weiße Silberwurz (Beispiel)',
    classification:
      'Dies ist eine Beispielantwort, für jedes Foto dieselbe: die Silberwurz, Islands Nationalblume.',
    appearance:
      'Sie ist ein niedriger Zwergstrauch mit acht weißen Blütenblättern und gelber Mitte.',
    occurrence: 'Sie wächst auf Schotter und Heiden.',
  },
  is: {
    name: 'Holtasóley (sýnishorn)',
    classification:
      'Þetta svar er sýnishorn, eins fyrir allar myndir: holtasóley, þjóðarblóm Íslands.',
    appearance: 'Hún er lágvaxinn smárunni með átta hvít krónublöð og gula miðju.',
    occurrence: 'Hún vex á melum og í móum.',
  },
};

/** Returns the same sample answer for every image. */
export function identifySubject({ language }: IdentifyInput): IdentifyAnswer {
  return {
    ...SAMPLE_TEXTS[language],
    scientificName: 'Dryas octopetala',
    type: 'plant',
    confidence: 'medium',
  };
}
