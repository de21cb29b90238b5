import { buildRequiredTextSchema, cleanText } from '../text';

it('counts an emoji as one character', () => {
  expect(buildRequiredTextSchema(2).safeParse('😀😀').success).toBe(true);
});

it('removes only the characters that the server cannot store', () => {
  expect(cleanText('a\0b\uD83D 😀')).toBe('ab 😀');
});
