import { createWordSet, type LanguageRules } from './types';

export const english: LanguageRules = {
  leadingAbbreviations: createWordSet(`
    Messrs Rev Fr Hon Gov Sen Rep Pres Gen Col Maj Capt Lt Sgt Adm Cmdr Ft v e.g i.e viz approx ca
    incl
  `),
  ambiguousAbbreviations: createWordSet('Sr Ave Rd Blvd Dept Univ Calif al eds'),
  numberAbbreviations: createWordSet(`
    no nos vol fig ch pp op est art tel Jan Feb Mar Apr Jun Jul Aug Sep Sept Oct Nov Dec oz lb lbs
    tsp tbsp
  `),
  trailingAbbreviations: createWordSet('I B.C'),
  sentenceStarters: createWordSet(`
    a after also although an and as at because before but by despite during each for from he her
    here his how however i if in it its many most my no now on once one our over she since so some
    that the their then there these they this those though to today we what when where while who
    why with yet you your
  `),
  linkingWords: createWordSet('a an and at by for from into of or the to with'),
  conjunctions: createWordSet('and or'),
  hyphenatedWord:
    /^(?:self|well|half|all|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|one|two|three|four)-(?!(?:ish|ness|teen|teenth|ow|owed|self)$)|-(?:based|known|covered|looking|shaped|year-old|in-law)$|-in-/i,
  speakerClause:
    /^(?:I|(?:M(?:r|rs|s)\.? )?\p{Lu}\p{Ll}+) (?:said|says?|asked|asks?|cried|shouted|whispered|replied|called|exclaimed)(?:[.,;]| \p{Ll}+ly\b)/u,
  hasOrdinalPeriod: false,
};
