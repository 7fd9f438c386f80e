import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '../../testing/gestures';
import { BISCUIT, ownerRoutes, slotAt, visitAt } from '../../testing/ownerPath';
import { NO_CONNECTION, page, renderScreen } from '../../testing/render';
import Home from './Home';

const openHome = (routes) => renderScreen(Home, { routes: ownerRoutes(routes) });

test('an owner with no pets is asked for the first', async () => {
  const { navigated } = await openHome({ 'GET /pets/v1': page([]) });
  await press('Add your first pet');
  expect(navigated).toEqual([{ name: 'PetEditor' }]);
});

test('shows the next visit, the pets and the shortcuts', async () => {
  const { navigated } = await openHome({
    'GET /appointments/v1': page([visitAt(slotAt('09:30', 1))]),
  });
  await screen.findByText("Biscuit's next visit is tomorrow.");
  expect(screen.getByText('Good morning')).toBeOnTheScreen();
  expect(screen.queryByText('Add your first pet')).toBeNull();

  await press(/Dr Amara Okoye/);
  fireEvent.press(screen.getByLabelText('Biscuit'));
  await press('Emergency');
  expect(navigated).toEqual([
    { name: 'VisitDetail', params: { visitId: 'visit' } },
    { name: 'PetDetail', params: { petId: 'biscuit' } },
    { name: 'Guide' },
  ]);
});

test('a request is not announced as if it were confirmed', async () => {
  await openHome({
    'GET /appointments/v1': page([visitAt(slotAt('09:30', 4), { status: 'requested' })]),
  });
  await screen.findByText(/Biscuit's visit on Mon,? 1 Feb is not confirmed yet/);
});

test('pets that fail to load are not taken for none, and Emergency stays in reach', async () => {
  const { server } = await openHome({ 'GET /pets/v1': NO_CONNECTION });
  await screen.findByText('No connection');
  expect(screen.queryByText('Add your first pet')).toBeNull();
  expect(screen.getByRole('button', { name: 'Emergency' })).toBeOnTheScreen();

  server.routes['GET /pets/v1'] = page([BISCUIT]);
  await press('Retry');
  await screen.findByRole('button', { name: 'Biscuit' });
});
