import { firstTargetFormSchema, memberFormSchema, targetFormSchema } from '../team';

const TARGET_VALUES = { validFrom: '', weeklyMinutes: '39', workdays: [1] };

it('reads blank weekly hours as the end of the previous target', () => {
  expect(targetFormSchema.parse({ ...TARGET_VALUES, weeklyMinutes: ' ' }).weeklyMinutes).toBeNull();
});

it.each([
  [{ weeklyMinutes: '' }, 'required'],
  [{ weeklyMinutes: '19.30' }, 'hours_ambiguous'],
  [{ weeklyMinutes: '60:01' }, 'weekly_hours_too_high'],
  [{ workdays: [] }, 'workdays_required'],
])('refuses a first target with %j as %s', (values, expectedCode) => {
  const { error } = firstTargetFormSchema.safeParse({ ...TARGET_VALUES, ...values });

  expect(error.issues).toMatchObject([{ message: expectedCode }]);
});

it('refuses a cost rate above the limit of the server', () => {
  expect(memberFormSchema.shape.hourlyRateCents.safeParse('1000,01').error.issues).toMatchObject([
    { message: 'cost_rate_too_high' },
  ]);
});
