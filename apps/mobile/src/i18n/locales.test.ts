import { LANGUAGES } from './languages';
import { resources } from './locales';

const PLURAL_SUFFIX = /_(one|other)$/;

function flattenMessages(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => flattenMessages(child, `${path}/${key}`));
}

function listKeys(language) {
  return flattenMessages(resources[language]).map(([key]) => key);
}

function listPlaceholders(language) {
  return flattenMessages(resources[language]).flatMap(([key, message]) =>
    [...message.matchAll(/{{\s*(\w+)|<(\w+)\s*\/?>/g)]
      .map(([, variable, tag]) => `${key} ${variable ?? tag}`)
      // A singular form may spell its count out.
      .filter((placeholder) => !placeholder.endsWith('_one count')),
  );
}

function omitItems(items, excludedItems) {
  return items.filter((item) => !excludedItems.includes(item));
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  test('has every English key', () => {
    expect(omitItems(listKeys('en'), listKeys(language))).toEqual([]);
  });

  test('has no key that English lacks', () => {
    expect(omitItems(listKeys(language), listKeys('en'))).toEqual([]);
  });

  test('uses the same placeholders as English', () => {
    expect(omitItems(listPlaceholders('en'), listPlaceholders(language))).toEqual([]);
    expect(omitItems(listPlaceholders(language), listPlaceholders('en'))).toEqual([]);
  });
});

describe.each(LANGUAGES)('%s', (language) => {
  test('has both forms of every plural', () => {
    const keys = listKeys(language);
    const expectedKeys = keys
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) => ['_one', '_other'].map((suffix) => key.replace(PLURAL_SUFFIX, suffix)));

    expect(omitItems(expectedKeys, keys)).toEqual([]);
  });

  test('has no empty message', () => {
    const messages = flattenMessages(resources[language]);

    expect(messages.filter(([, message]) => message.trim() === '')).toEqual([]);
  });
});
