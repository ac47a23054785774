import { resolveLanguage } from '../../../src/core/text/language';

test.each([
  ['device', ['ja-JP', 'en-US'], 'ja'],
  ['device', ['zh-Hans-CN', 'ja'], 'ja'],
  ['device', ['fr-FR'], 'en'],
  ['en', ['ja-JP'], 'en'],
])('choosing %s on a device set to %j gives %s', (choice, tags, language) => {
  expect(resolveLanguage(choice, tags)).toBe(language);
});
