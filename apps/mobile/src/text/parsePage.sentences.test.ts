import { buildRecognizedBlocks } from '../testing/recognizedBlocks';
import { parsePage } from './parsePage';

// Category, language, blocks of lines, expected sentences. The expected values are model-labelled.
// prettier-ignore
const CASES = [
  ['apostrophes do not end a sentence', 'fr', [["L'eau est donc froide l'hiver."]], ["L'eau est donc froide l'hiver."]],
  ['spaced punctuation', 'fr', [['« Tu viens ? » Elle sourit.']], ['« Tu viens ? »', 'Elle sourit.']],
  ['quotes and dashes', 'en', [['“Wait—stop!” he said.']], ['“Wait—stop!” he said.']],
  ['numbers and symbols are not tokens', 'en', [['Pay $12.50 by 3 & leave.']], ['Pay $12.50 by 3 & leave.']],
  ['abbreviation and initial', 'en', [['Mrs. Hale met J. Okoro at noon. They talked.']], ['Mrs. Hale met J. Okoro at noon.', 'They talked.']],
  ['ordinal and abbreviation', 'tr', [['Prof. Dr. Aksoy 3. katta oturuyor. Kapısı mavi.']], ['Prof. Dr. Aksoy 3. katta oturuyor.', 'Kapısı mavi.']],
  ['abbreviation', 'sv', [['Vi säljer bl.a. Västerbottensost. Den är dyr.']], ['Vi säljer bl.a. Västerbottensost.', 'Den är dyr.']],
  ['opening marks', 'es', [['¿Dónde está? ¡Aquí!']], ['¿Dónde está?', '¡Aquí!']],
  ['abbreviation', 'es', [['La Sra. Ruiz llegó tarde. Nadie habló.']], ['La Sra. Ruiz llegó tarde.', 'Nadie habló.']],
  ['ordinal and abbreviation', 'de', [['Dr. Kaya kommt am 3. Mai, z. B. mit dem Zug. Gut.']], ['Dr. Kaya kommt am 3. Mai, z. B. mit dem Zug.', 'Gut.']],
  ['low quotes', 'de', [['„Komm her!“ Sie winkte.']], ['„Komm her!“', 'Sie winkte.']],
  ['line-end hyphen', 'de', [['Er kaufte am Schalter eine Fahr-', 'karte nach Ulm.']], ['Er kaufte am Schalter eine Fahrkarte nach Ulm.']],
  ['suspended hyphen', 'de', [['Dort ist der Ein-', 'und Ausgang.']], ['Dort ist der Ein- und Ausgang.']],
  ['ligature and decomposed accent', 'fr', [['Une \uFB02eur au cafe\u0301.']], ['Une fleur au café.']],
  ['prose line that ends before a capitalised noun', 'de', [['Am frühen Morgen öffnete sie das', 'Fenster und sah lange hinaus auf', 'den Hof.']], ['Am frühen Morgen öffnete sie das Fenster und sah lange hinaus auf den Hof.']],
  ['prose line that ends in a number', 'en', [['The old mill was rebuilt in 1884', 'after the river flooded the town.']], ['The old mill was rebuilt in 1884 after the river flooded the town.']],
  ['menu with prices', 'fr', [['Soupe du jour 8', 'Raie au beurre 19', 'Tarte fine 7,50 €']], ['Soupe du jour 8', 'Raie au beurre 19', 'Tarte fine 7,50 €']],
  ['menu with dot leaders', 'es', [['Pulpo a la gallega ...... 14 €', 'Croquetas caseras ....... 9 €']], ['Pulpo a la gallega ...... 14 €', 'Croquetas caseras ....... 9 €']],
  ['list without prices', 'tr', [['Mercimek çorbası', 'Zeytinyağlı yaprak sarma', 'Sütlaç']], ['Mercimek çorbası', 'Zeytinyağlı yaprak sarma', 'Sütlaç']],
  ['bullets', 'en', [['• Keep dogs on a lead', '• Close every gate']], ['• Keep dogs on a lead', '• Close every gate']],
  ['heading in its own block', 'en', [['Chapter Two'], ['The rain had stopped.']], ['Chapter Two', 'The rain had stopped.']],
  ['sentence that continues in the next block', 'en', [['She crossed the bridge and then'], ['turned toward the station.']], ['She crossed the bridge and then turned toward the station.']],
  ['quote followed by its speaker', 'de', [['„Komm!“, rief sie. Er kam.']], ['„Komm!“, rief sie.', 'Er kam.']],
  ['menu item with a wrapped description', 'es', [['Merluza a la plancha 16 €', 'con patatas y pimientos', 'Flan de la casa 5 €']], ['Merluza a la plancha 16 € con patatas y pimientos', 'Flan de la casa 5 €']],
  ['menu with prices in their own block', 'de', [['Linsensuppe', 'Forelle mit Mandeln', 'Rote Grütze'], ['6,50', '19,00', '7,00']], ['Linsensuppe', 'Forelle mit Mandeln', 'Rote Grütze']],
  ['pronoun I', 'en', [['So did I. Nobody else came.']], ['So did I.', 'Nobody else came.']],
  ['year', 'de', [['Er starb 1884. Freunde trauerten.']], ['Er starb 1884.', 'Freunde trauerten.']],
  ['regnal number', 'de', [['Da war Karl V. Kaiser. Ihm folgte Otto II. Er starb.']], ['Da war Karl V. Kaiser.', 'Ihm folgte Otto II.', 'Er starb.']],
  ['abbreviation at a sentence end', 'en', [['The U.S. Navy left the U.S. It sailed east.']], ['The U.S. Navy left the U.S.', 'It sailed east.']],
  ['abbreviation that is also a word', 'en', [['She said no. Room No. 4 was taken.']], ['She said no.', 'Room No. 4 was taken.']],
  ['unknown abbreviation in brackets', 'de', [['Er kam (verw. Roth) zurück.']], ['Er kam (verw. Roth) zurück.']],
  ['era', 'es', [['Murió en 44 a. C. Roma lloró.']], ['Murió en 44 a. C.', 'Roma lloró.']],
  ['footnote mark', 'en', [['The harbour froze.² Ships waited.']], ['The harbour froze.²', 'Ships waited.']],
  ['named speaker', 'en', [['“Who is it?” Tom asked. Nobody spoke.']], ['“Who is it?” Tom asked.', 'Nobody spoke.']],
  ['inward guillemets', 'de', [['»Komm her!« Sie winkte. »Sofort.«']], ['»Komm her!«', 'Sie winkte.', '»Sofort.«']],
  ['dialogue dashes', 'es', [['—¿Vienes? —preguntó ella.', '—Sí, ya voy.']], ['—¿Vienes? —preguntó ella.', '—Sí, ya voy.']],
  ['heading inside its paragraph’s block', 'en', [['        Braised Chicken', '  Dress, clean, and truss a fowl, then', 'place it in a deep pan.']], ['Braised Chicken', 'Dress, clean, and truss a fowl, then place it in a deep pan.']],
  ['running head above a continued sentence', 'en', [['248 THE COOK BOOK'], ['and simmer until tender.']], ['248 THE COOK BOOK', 'and simmer until tender.']],
  ['column that ends before a capitalised noun', 'de', [['Es war spät. Sie öffnete', 'langsam das große alte'], ['Fenster zum Hof.']], ['Es war spät.', 'Sie öffnete langsam das große alte Fenster zum Hof.']],
  ['prose line that starts with an ordinal', 'de', [['Die Reise begann erst am', '3. Mai in Ulm.']], ['Die Reise begann erst am 3. Mai in Ulm.']],
  ['numbered list', 'de', [['1. Zwiebeln schneiden', '2. Butter erhitzen']], ['1. Zwiebeln schneiden', '2. Butter erhitzen']],
  ['dashed list in lowercase', 'sv', [['- två ägg', '- lite smör']], ['- två ägg', '- lite smör']],
  ['menu in lowercase', 'en', [['leek and potato soup of the day 8', 'grilled sole 19']], ['leek and potato soup of the day 8', 'grilled sole 19']],
  ['menu with punctuated descriptions', 'fr', [['Raie au beurre noisette 19 €', 'Servie avec des câpres.', 'Tarte fine aux pommes 8 €']], ['Raie au beurre noisette 19 €', 'Servie avec des câpres.', 'Tarte fine aux pommes 8 €']],
  ['menu with spaced dot leaders', 'es', [['Flan . . . . . 5 €', 'Natillas . . . 4 €']], ['Flan . . . . . 5 €', 'Natillas . . . 4 €']],
  ['receipt', 'de', [['OBAZDA      2,29 B', 'APRIKOSE    1,99 B']], ['OBAZDA 2,29 B', 'APRIKOSE 1,99 B']],
  ['sign that wraps after an article', 'en', [['KEEP OFF THE', 'GRASS']], ['KEEP OFF THE GRASS']],
  ['sign with one exclamation', 'en', [['Danger!', 'Deep water', 'No swimming']], ['Danger!', 'Deep water', 'No swimming']],
  ['address that ends in an abbreviation', 'de', [['Kreiller Str.', '81673 München', 'Kasse 2 geöffnet']], ['Kreiller Str.', '81673 München', 'Kasse 2 geöffnet']],
  ['bullet that wraps before a capitalised noun', 'de', [['• Hunde bitte an die kurze', 'Leine nehmen', '• Tore schließen']], ['• Hunde bitte an die kurze Leine nehmen', '• Tore schließen']],
];

test.each(CASES)('finds sentences: %s (%s)', (_category, language, blocks, expectedSentences) => {
  const { sentences } = parsePage(buildRecognizedBlocks(blocks), language);

  expect(sentences).toEqual(expectedSentences);
});
