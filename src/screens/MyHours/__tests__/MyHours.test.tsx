import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildEntry, CASE_ID, OTHER_WORKER } from '@test/factories';
import { runAndSettle } from '@test/renderApp';
import { renderTimeTab } from '@test/renderTimeTab';

it('shows a bar per case and the total of the chosen month', async () => {
  const { api, user } = await renderTimeTab();
  const items = [
    { caseId: CASE_ID, caseName: 'Familie Nowak', minutes: 600 },
    { caseId: 'archived-case', caseName: null, minutes: 150 },
  ];
  api.setRoute('GET /me/hours', ({ query: { month } }) =>
    month === '2026-12'
      ? { items, month, totalMinutes: 750 }
      : { items: [], month, totalMinutes: 0 },
  );
  await pressButton(user, /My hours/);

  await pressButton(user, 'Previous month');

  expect(screen.getByText('12:30 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Former case')).toHaveAccessibilityValue({ now: 25 });
});

it('sums only the user’s own entries of the month while offline', async () => {
  const { phone, user } = await renderTimeTab({
    entries: [
      buildEntry({ durationMinutes: 45 }),
      buildEntry({ durationMinutes: 90 }),
      buildEntry({ date: '2026-12-30' }),
      buildEntry({ workerId: OTHER_WORKER.id }),
    ],
  });
  await runAndSettle(() => phone.setConnected(false));

  await pressButton(user, /My hours/);

  expect(screen.getAllByText('2:15 h')).toHaveLength(2);
});
