import { defineTexts } from '../define-texts';

export const reports = defineTexts({
  en: {
    photo: 'Report photo',
    comment: 'Report comment',
    intro: 'What is wrong with it? A curator will check. The author won’t learn who reported it.',
    reason: {
      offensive: 'Offensive or hateful',
      unsafe: 'Encourages danger or damage to nature',
      privacy: 'Violates privacy or copyright',
      unrelated: 'Spam, or not about this place',
    },
    sent: 'Thank you. A curator will check it.',
    queued: 'Your report will be sent when you’re back online.',
  },
  de: {
    photo: 'Foto melden',
    comment: 'Kommentar melden',
    intro: 'Was stimmt nicht? Die Redaktion prüft es. Wer es verfasst hat, erfährt nichts von dir.',
    reason: {
      offensive: 'Beleidigend oder hasserfüllt',
      unsafe: 'Verleitet zu Gefahr oder Naturschäden',
      privacy: 'Verletzt Privatsphäre oder Urheberrecht',
      unrelated: 'Spam oder nicht zu diesem Ort',
    },
    sent: 'Danke. Die Redaktion prüft es.',
    queued: 'Deine Meldung wird gesendet, sobald du wieder online bist.',
  },
  is: {
    photo: 'Tilkynna mynd',
    comment: 'Tilkynna umsögn',
    intro: 'Hvað er að? Ritstjóri fer yfir málið. Höfundurinn fær ekki að vita hver tilkynnti.',
    reason: {
      offensive: 'Móðgandi eða hatursfullt',
      unsafe: 'Hvetur til glæfra eða náttúruspjalla',
      privacy: 'Brýtur gegn friðhelgi eða höfundarrétti',
      unrelated: 'Ruslefni eða ótengt staðnum',
    },
    sent: 'Takk. Ritstjóri fer yfir málið.',
    queued: 'Tilkynningin sendist þegar nettenging kemst aftur á.',
  },
});
