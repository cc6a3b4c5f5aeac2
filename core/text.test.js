import { linkIn, tidyLine } from './text.js';

test('a pasted title is stored as it would have been typed', () => {
  expect(tidyLine('  Cafe\u0301\u00a0 run\r\n\0')).toBe('Café run');
});

test.each([
  ['See https://example.org/a?b=1.', 'https://example.org/a?b=1'],
  ['(Http://example.org/Run_(sport))', 'http://example.org/Run_(sport)'],
  ['javascript:alert(1)', null],
  ['file:///etc/hosts', null],
  ['intent:https://example.org', null],
])('the link in "%s" is %s', (text, link) => {
  expect(linkIn(text)).toBe(link);
});
