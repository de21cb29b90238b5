import fc from 'fast-check';

import { diffTexts } from '../entryDiff';

function joinTexts(segments) {
  return segments.map(({ text }) => text).join('');
}

it('reproduces both texts exactly', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('Größe', 'Олена', '🙂', 'a', ' ', '\n', '.'),
  });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (localText, serverText) => {
      const { local, server } = diffTexts(localText, serverText);

      expect([joinTexts(local), joinTexts(server)]).toEqual([localText, serverText]);
    }),
    { seed: 1 },
  );
});

it('marks two long, unrelated texts whole', () => {
  const localText = 'a '.repeat(5000);

  expect(diffTexts(localText, 'b '.repeat(5000)).local).toEqual([
    { isChanged: true, text: localText },
  ]);
});
