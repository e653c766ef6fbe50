import { ENGLISH_MESSAGES } from './englishMessages';
import { GERMAN_MESSAGES } from './germanMessages';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

test('German has the keys and placeholders of English', () => {
  expect(getPlaceholdersByKey(GERMAN_MESSAGES)).toEqual(getPlaceholdersByKey(ENGLISH_MESSAGES));
});

test('no message is empty', () => {
  const messages = flattenMessages({ en: ENGLISH_MESSAGES, de: GERMAN_MESSAGES });

  expect(messages.filter(([, text]) => text.trim() === '')).toEqual([]);
});
