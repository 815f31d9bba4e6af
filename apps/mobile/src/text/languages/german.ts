import { createWordSet, type LanguageRules } from './types';

export const german: LanguageRules = {
  leadingAbbreviations: createWordSet(`
    Hr Fr St Dipl Ing hl bzw bzgl ca vgl sog ggf evtl inkl zzgl exkl bspw allg od geb gest verh
    ehem engl lat frz franz griech ital span russ dt med rer ev kath gem lt z.B d.h u.a v.a Nr
  `),
  ambiguousAbbreviations: createWordSet(`
    Mio Mill Mrd Jh Jahrh Chr Bd Abb Std Min phil jur nat jun sen max mind Pf
  `),
  numberAbbreviations: createWordSet(`
    Abs Art Kap Tel Mo Di Mi Do Sa So Jan Feb Aug Sept Okt Nov Dez
  `),
  trailingAbbreviations: createWordSet('usw'),
  sentenceStarters: createWordSet(`
    ab aber alle allerdings als am an anschließend auch auf aus außerdem bei beide beim bereits
    bis da dabei dadurch daher damit danach dann das dazu dem den denn der deshalb die dies diese
    dieser dieses doch dort du durch ebenso ein eine einen einige er erst es für heute hier ich
    ihm ihr ihre im in jedoch man mit nach nachdem neben nicht noch nun nur obwohl sein seine seit
    sie so später trotz trotzdem um und unter viele vom von vor was wenn wer wie wir während zu
    zudem zum zunächst zur über
  `),
  linkingWords: createWordSet(`
    am beim das dem den der des die eine einem einen einer eines für im mit oder und vom von zum
    zur
  `),
  conjunctions: createWordSet('und oder bis sowie bzw. als noch'),
  hasOrdinalPeriod: true,
};
