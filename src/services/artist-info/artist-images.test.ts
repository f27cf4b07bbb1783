import { isProviderImageUrl } from './artist-images';

test('accepts an HTTPS URL on the provider’s image host', () => {
  expect(isProviderImageUrl('discogs', 'https://i.discogs.com/a/b.jpeg')).toBe(true);
});

test.each([
  'http://i.discogs.com/a.jpg',
  'https://i.scdn.co/image/a',
  'https://i.discogs.com.example/a.jpg',
  'https://i.discogs.com@example/a.jpg',
  'file:///a.jpg',
])('refuses %s for Discogs', (url) => {
  expect(isProviderImageUrl('discogs', url)).toBe(false);
});
