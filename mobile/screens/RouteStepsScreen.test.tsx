import { screen } from '@testing-library/react-native';

import { getMapProps } from '@/test/FakeMapView';
import { mockApi } from '@/test/mockApi';
import { findRoutes, openPlanner } from '@/test/plannerActions';
import { mockRouteApi, mostLanesOption } from '@/test/routeFixtures';
import { pressButton } from '@/test/userActions';

beforeEach(async () => {
  mockRouteApi();
  await openPlanner();
  await findRoutes();
  await pressButton('Steps');
  await screen.findByText('To 40 Harbour Road');
});

it('lists a step with the distance to the next one', async () => {
  expect(await screen.findByRole('button', { name: 'Turn left onto Street 1' })).toHaveTextContent(
    /Then continue for 3\.0 km/,
  );
});

it('shows the pressed step on the map', async () => {
  await pressButton('Turn left onto Street 2');

  expect(getMapProps().cameraTarget).toMatchObject({ center: mostLanesOption.steps[2] });
  expect(screen.getByLabelText('Selected step')).toBeOnTheScreen();
});

it('returns to the whole route', async () => {
  await pressButton('Turn left onto Street 2');

  await pressButton('Show the whole route');

  expect(getMapProps().cameraTarget).toHaveProperty('fitPositions');
});

it("shows the length of each lane kind from the planner's lanes", () => {
  expect(screen.getByText('Cycle path 3.0 km')).toBeOnTheScreen();
  expect(mockApi.history.post.filter(({ url }) => url === '/lanes/corridor')).toHaveLength(1);
});
