import { screen } from '@testing-library/react-native';

import type { Member } from '@/domain/types';

import { pickDateTime, pressButton } from '@test/actions';
import { MANAGER, WORKER } from '@test/factories';
import { renderTimeTab } from '@test/renderTimeTab';

async function openAbsences(member: Member) {
  let items: object[] = [
    { from: '2027-02-01', id: 'absence', kind: 'vacation', to: '2027-02-05', userId: member.id },
  ];
  const app = await renderTimeTab({ signedInAs: member });
  app.api.setRoute('GET /me/absences', () => ({ items }));
  app.api.setRoute(`POST /members/${member.id}/absences`, ({ body }) => {
    items = [...items, { ...body, id: 'added-absence', userId: member.id }];
    return items.at(-1);
  });
  app.api.setRoute(`DELETE /members/${member.id}/absences/absence`, () => {
    items = [];
    return null;
  });
  await pressButton(app.user, /Absences/);
  return app;
}

it('lists a worker’s absences without a way to change them', async () => {
  await openAbsences(WORKER);

  expect(screen.getByText('1 Feb – 5 Feb 5 days')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add absence|Remove/ })).toBeNull();
});

it('lets a manager add an absence', async () => {
  const { user } = await openAbsences(MANAGER);
  await pressButton(user, 'Add absence');
  await pickDateTime(user, 'First day', '2027-03-08');

  await pressButton(user, 'Save');

  expect(screen.getByText('8 Mar 1 day')).toBeOnTheScreen();
});

it('lets a manager remove an absence', async () => {
  const { user } = await openAbsences(MANAGER);

  await pressButton(user, 'Remove Vacation, 1 Feb – 5 Feb');
  await pressButton(user, 'Remove');

  expect(screen.getByText('No absences')).toBeOnTheScreen();
});
