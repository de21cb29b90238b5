import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { fillFields, pressButton } from '@test/actions';
import { renderSettings } from '@test/renderTeam';

const SITE = {
  id: 'site',
  lat: 51.5,
  lng: 7.4,
  name: 'Büro Nord',
  qrToken: 'first-token',
  radiusM: 150,
};

async function renderSites(sites = [SITE]) {
  const app = await renderSettings({ sites });
  await pressButton(app.user, /^Sites/);
  return app;
}

it('adds a site at the current location and shows its QR code', async () => {
  const { user } = await renderSites([]);

  await pressButton(user, 'Add site');
  await fillFields(user, { 'Name of the site': 'Büro Süd' });
  await pressButton(user, 'Use current location');
  await pressButton(user, 'Save');

  expect(screen.getByLabelText('QR code of Büro Süd')).toBeOnTheScreen();
  expect(screen.getByText('51.52560, 7.45920 Radius 150 m')).toBeOnTheScreen();
});

it('offers Settings and typed coordinates when location permission is denied', async () => {
  const { phone, user } = await renderSites([]);
  phone.permissions.location = 'denied';

  await pressButton(user, 'Add site');
  await pressButton(user, 'Use current location');

  expect(screen.getByText(/You can enter the coordinates instead/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('changes the radius of a site', async () => {
  const { user } = await renderSites();

  await pressButton(user, /Büro Nord/);
  await pressButton(user, /^Edit site/);
  await fillFields(user, { 'Radius in metres': '300' });
  await pressButton(user, 'Save');

  expect(screen.getByText('51.50000, 7.40000 Radius 300 m')).toBeOnTheScreen();
});

it('draws the new token after it is replaced', async () => {
  const { user } = await renderSites();

  await pressButton(user, /Büro Nord/);
  await pressButton(user, /^New QR code/);
  await pressButton(user, 'Replace code');

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('second-token');
});

it('returns to the list without the removed site', async () => {
  const { user } = await renderSites();

  await pressButton(user, /Büro Nord/);
  await pressButton(user, 'Remove site');
  await pressButton(user, 'Remove');

  expect(screen.getByText('No sites yet')).toBeOnTheScreen();
});
