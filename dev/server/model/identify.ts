import type { Language } from '@varda/core/language';
import type { IdentifyAnswer, IdentifyInput } from '@varda/server/identify/prompt';

const SAMPLE_TEXTS: Record<Language, Pick<IdentifyAnswer, 'name' | 'explanation'>> = {
  en: {
    name: 'Mountain avens (sample)',
    explanation:
      'This is a sample answer: no AI looked at your photo. Mountain avens is a low, mat-forming shrub with eight white petals and a yellow centre. It grows on gravel and heaths and is Iceland’s national flower.',
  },
  de: {
    name: 'Weiße Silberwurz (Beispiel)',
    explanation:
      'Dies ist eine Beispielantwort: Keine KI hat dein Foto angesehen. Die Silberwurz ist ein niedriger Zwergstrauch mit acht weißen Blütenblättern und gelber Mitte. Sie wächst auf Schotter und Heiden und ist Islands Nationalblume.',
  },
  is: {
    name: 'Holtasóley (sýnishorn)',
    explanation:
      'Þetta svar er sýnishorn: engin gervigreind skoðaði myndina. Holtasóley er lágvaxinn smárunni með átta hvít krónublöð og gula miðju. Hún vex á melum og í móum og er þjóðarblóm Íslands.',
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
