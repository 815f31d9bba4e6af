import { createWordSet, type LanguageRules } from './types';

export const turkish: LanguageRules = {
  leadingAbbreviations: createWordSet(`
    Doç Yrd Öğr Gör Uzm Op Av Sn Hz Müh Alb Yzb Org Korg Tuğg Gen MÖ MS bkz örn
  `),
  ambiguousAbbreviations: createWordSet('Cad Sok Sk Mah Apt Şti yy vb vd'),
  numberAbbreviations: createWordSet('No Tel'),
  trailingAbbreviations: createWordSet('o'),
  sentenceStarters: createWordSet(`
    ama ancak ayrıca ben bir biz bu buna bunlar bunu bunun böyle daha fakat her ne o onlar onun
    sen siz sonra ve ya yani çünkü şimdi şu
  `),
  linkingWords: createWordSet('bir ve veya'),
  conjunctions: createWordSet('veya'),
  hasOrdinalPeriod: true,
};
