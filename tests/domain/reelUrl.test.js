import { normalizeReelUrl } from '../../src/domain/reelUrl';

describe('normalizeReelUrl', () => {
  test.each([
    { text: 'vimeo.com/123', url: 'https://vimeo.com/123' },
    { text: ' HTTP://Example.com/Reel?id=A#t=5 ', url: 'http://example.com/Reel?id=A#t=5' },
    { text: 'example.com:8443/@riley', url: 'https://example.com:8443/@riley' },
    { text: '  ', url: null },
  ])('returns $url for $text', ({ text, url }) => {
    expect(normalizeReelUrl(text)).toEqual({ url });
  });

  test.each([
    'reel',
    '123',
    'my reel.com',
    'https://',
    'example,com.org',
    'javascript:alert(1)',
    'mailto:riley@example.com',
    'ftp://example.com/reel',
    'file:///reel.mov',
    'com.example.app://reel',
  ])('returns invalid_url for "%s"', (text) => {
    expect(normalizeReelUrl(text)).toEqual({ error: 'invalid_url' });
  });

  test('returns url_too_long past 500 characters', () => {
    expect(normalizeReelUrl(`example.com/${'a'.repeat(490)}`)).toEqual({ error: 'url_too_long' });
  });
});
