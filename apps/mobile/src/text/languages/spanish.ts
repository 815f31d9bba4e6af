import { createWordSet, type LanguageRules } from './types';

export const spanish: LanguageRules = {
  leadingAbbreviations: createWordSet(`
    Sr Sra Srta Sres Dra Dña Lic Ing Arq Gral Cnel Tte Mons Fr Excmo Sto Sta Av Avda ej p.ej aprox
    EE
  `),
  ambiguousAbbreviations: createWordSet('Ud Uds Vd Cía ed hab ptas'),
  numberAbbreviations: createWordSet('No núm pág págs pp art cap vol fig tel'),
  trailingAbbreviations: createWordSet('UU EE.UU I V X'),
  sentenceStarters: createWordSet(`
    a además ahora al aunque como con cuando de del desde después durante el ella ellos en entre
    era es esa ese esta estas este esto estos está fue hay hoy la las lo los no para pero por se
    según si sin su sus también tiene tras un una y ya yo él
  `),
  linkingWords: createWordSet('a al con de del el en la las los o para por sin un una y'),
  conjunctions: createWordSet('y e o u'),
  hasOrdinalPeriod: false,
};
