import { createTranslator, resolveLanguage } from './index';

test.each([
  ['en', 0, '0 songs'],
  ['en', 1, '1 song'],
  ['en', 2184, '2,184 songs'],
  ['fr', 0, '0 morceau'],
  ['fr', 2184, '2\u00a0184 morceaux'],
])('writes the %s count %i as %s', (language, count, expectedText) => {
  expect(createTranslator(language).translate('common.songCount', { count })).toBe(expectedText);
});

test('inserts a parameter as text', () => {
  const text = createTranslator('en').translate('common.size.megabytes', { value: '$& %{value}' });
  expect(text).toBe('$& %{value}\u00a0MB');
});

test('follows the first supported system language', () => {
  expect(resolveLanguage('system', ['de', 'fr', 'en'])).toBe('fr');
});

test('uses English when no system language is supported', () => {
  expect(resolveLanguage('system', ['de'])).toBe('en');
});
