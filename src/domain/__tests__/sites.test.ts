import { parsePosition } from '../coordinates';
import { siteFormSchema } from '../sites';

it.each([
  '51.5256, 7.4592',
  '51.5256,7.4592',
  '51,5256, 7,4592',
  ' (51.5256 7.4592) ',
  '51,5256° N, 7,4592° O',
])('reads the coordinates "%s"', (text) => {
  expect(parsePosition(text)).toEqual({ lat: 51.5256, lng: 7.4592 });
});

it.each(['', '51,5256', '91.0, 7.4', '51.5, 181.0', '51.5° S, 7.4° W', 'Lindenallee 12'])(
  'refuses the coordinates "%s"',
  (position) => {
    const { error } = siteFormSchema.safeParse({ name: 'Büro Nord', position, radiusM: '150' });

    expect(error.issues).toMatchObject([{ message: 'position_invalid', path: ['position'] }]);
  },
);

it.each(['', '9', '5001', '1.000', '1e2'])('refuses the radius "%s"', (text) => {
  expect(siteFormSchema.shape.radiusM.safeParse(text).error.issues).toMatchObject([
    { message: 'radius_invalid' },
  ]);
});
