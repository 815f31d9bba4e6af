import { createWordSet, type LanguageRules } from './types';

export const swedish: LanguageRules = {
  leadingAbbreviations: createWordSet(`
    bl.a t.ex s.k d.v.s dvs fr.o.m t.o.m p.g.a pga f.d ca kl jfr resp inkl exkl ang enl ev dr prof
    doc kungl
  `),
  ambiguousAbbreviations: createWordSet('st milj proc'),
  numberAbbreviations: createWordSet('nr tel sid kap fig tab jan febr aug sept okt nov dec'),
  trailingAbbreviations: createWordSet('osv o.s.v m.m m.fl o.d e.d f.Kr e.Kr i'),
  sentenceStarters: createWordSet(`
    alla att av de den denna dessa dessutom det detta du där därför då efter en enligt ett från
    för han hon hur här i jag man med men många ni nu när och om på sedan som så till under vad vi
    vid även år
  `),
  linkingWords: createWordSet('att av eller en ett från för i med och till vid'),
  conjunctions: createWordSet('och eller samt respektive'),
  hasOrdinalPeriod: false,
};
