import { buildRecognizedBlocks } from '../testing/recognizedBlocks';
import { parsePage } from './parsePage';

// Category, language, blocks of lines, expected tokens. The expected values are model-labelled.
// prettier-ignore
const CASES = [
  ['elision', 'fr', [['Elle dit qu’il aime l’orange.']], 'Elle dit qu’ il aime l’ orange'],
  ['elision', 'fr', [["Jusqu'à demain, j'attends."]], "Jusqu' à demain j' attends"],
  ['fixed form with an apostrophe', 'fr', [['Aujourd’hui, quelqu’un vient.']], 'Aujourd’hui quelqu’un vient'],
  ['spaced punctuation', 'fr', [['« Tu viens ? » Elle sourit.']], 'Tu viens Elle sourit'],
  ['contraction and possessive', 'en', [["Don’t take the dog's bowl."]], "Don’t take the dog's bowl"],
  ['quotes and dashes', 'en', [['“Wait—stop!” he said.']], 'Wait stop he said'],
  ['single quotes', 'en', [["She said 'maybe' twice."]], 'She said maybe twice'],
  ['compound', 'en', [['A moss-covered wall.']], 'A moss-covered wall'],
  ['slash', 'en', [['Served with rice/noodles.']], 'Served with rice noodles'],
  ['numbers and symbols are not tokens', 'en', [['Pay $12.50 by 3 & leave.']], 'Pay by leave'],
  ['footnote mark', 'en', [['The harbour² froze.* Ships waited.']], 'The harbour froze Ships waited'],
  ['apostrophe suffix', 'tr', [['Yarın İzmir’e gidiyoruz.']], 'Yarın İzmir’e gidiyoruz'],
  ['colon forms', 'sv', [['EU:s flagga hissas 3:e maj. Tema: fred.']], 'EU:s flagga hissas 3:e maj Tema fred'],
  ['opening marks', 'es', [['¿Dónde está? ¡Aquí!']], 'Dónde está Aquí'],
  ['low quotes', 'de', [['„Komm her!“ Sie winkte.']], 'Komm her Sie winkte'],
  ['line-end hyphen', 'de', [['Er kaufte am Schalter eine Fahr-', 'karte nach Ulm.']], 'Er kaufte am Schalter eine Fahrkarte nach Ulm'],
  ['line-end hyphen of a compound', 'de', [['Das gilt für alle EU-', 'Bürger im Land.']], 'Das gilt für alle EU-Bürger im Land'],
  ['suspended hyphen', 'de', [['Dort ist der Ein-', 'und Ausgang.']], 'Dort ist der Ein und Ausgang'],
  ['soft hyphen', 'en', [['It was a remark\u00AD', 'able day.']], 'It was a remarkable day'],
  ['ligature and decomposed accent', 'fr', [['Une \uFB02eur au cafe\u0301.']], 'Une fleur au café'],
  ['menu with dot leaders', 'es', [['Pulpo a la gallega ...... 14 €', 'Croquetas caseras ....... 9 €']], 'Pulpo a la gallega Croquetas caseras'],
  ['bullets', 'en', [['• Keep dogs on a lead', '• Close every gate']], 'Keep dogs on a lead Close every gate'],
  ['inverted pronoun', 'fr', [['Où va-t-il ? demande-t-elle.']], 'Où va il demande elle'],
  ['imperative pronouns', 'fr', [['Donne-le-moi et va-t’en.']], 'Donne le moi et va t’ en'],
  ['fixed form with a pronoun', 'fr', [['Un rendez-vous, c’est-à-dire un hors-d’œuvre.']], 'Un rendez-vous c’est-à-dire un hors-d’œuvre'],
  ['elision before a fixed form', 'fr', [['Qu’est-ce qu’aujourd’hui ?']], 'Qu’ est ce qu’ aujourd’hui'],
  ['dotted abbreviation', 'sv', [['Ta t.ex. bussen.']], 'Ta t.ex. bussen'],
  ['inclusive form', 'de', [['Liebe Leser:innen']], 'Liebe Leser:innen'],
  ['line-end hyphen in capitals', 'de', [['BITTE FAHR-', 'KARTE ENTWERTEN']], 'BITTE FAHRKARTE ENTWERTEN'],
  ['line-end hyphen after an acronym', 'sv', [['Det gäller alla EU-', 'länder.']], 'Det gäller alla EU-länder'],
  ['line-end hyphen after a number', 'de', [['Da kam die 20-', 'jährige Frau.']], 'Da kam die 20-jährige Frau'],
  ['line-end hyphen before a pronoun', 'fr', [['Que demande-', 't-elle ?']], 'Que demande elle'],
  ['line-end hyphen of a compound seen elsewhere', 'en', [['A moss-covered wall, a moss-', 'covered roof.']], 'A moss-covered wall a moss-covered roof'],
];

test.each(CASES)('tokenizes: %s (%s)', (_category, language, blocks, expectedTokens) => {
  const { tokens } = parsePage(buildRecognizedBlocks(blocks), language);

  expect(tokens.map(({ text }) => text)).toEqual(expectedTokens.split(' '));
});
