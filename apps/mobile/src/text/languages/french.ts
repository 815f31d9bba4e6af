import { createWordSet, type LanguageRules } from './types';

export const french: LanguageRules = {
  leadingAbbreviations: createWordSet('M MM Mgr Pr St Ste av apr env ex'),
  ambiguousAbbreviations: createWordSet('bd éd hab'),
  numberAbbreviations: createWordSet(`
    art chap vol fig pp tél janv févr avr juil sept oct nov déc
  `),
  trailingAbbreviations: createWordSet('J.-C I V X'),
  sentenceStarters: createWordSet(`
    a ainsi alors après au aujourd aux avec c ce cela celle celui cependant ces cet cette d dans
    de depuis des du dès elle elles en et il ils j je l la le les leur lors mais nous on par
    pendant pour puis quand sa selon ses si son sur tu un une vous à
  `),
  linkingWords: createWordSet(`
    à au aux avec dans de des du en et la le les ou par pour sur un une
  `),
  conjunctions: createWordSet('et ou'),
  hyphenatedWord:
    /-(?:t-|(?:ils?|elles?|on|[nv]ous|moi|toi|là|ci|mêmes?)$)|-t-|^(?:peut|week|arrière|après|avant|celui|celle|ceux|vingt|dix)-|^est-ce$/i,
  hasOrdinalPeriod: false,
};
