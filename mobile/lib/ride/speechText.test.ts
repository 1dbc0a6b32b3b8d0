import { createRouteOption, getPositionAt } from '@/test/routeFixtures';
import { doubleTurnOption, straightOption, TestRide } from '@/test/testRide';

import { createRideState } from './rideState';
import { composeSpeechText } from './speechText';

function getTexts(ride, units = 'km') {
  return ride.updates.map((update) => composeSpeechText(update, units)).filter(Boolean);
}

it('guides a whole ride, and joins its two close turns', () => {
  const ride = new TestRide(doubleTurnOption);

  ride.rider.standAt([0, 1]).rideTo([0, 501]).rideTo([51, 501]).rideTo([51, 1501]);

  expect(getTexts(ride)).toEqual([
    'Start on Mill Lane. In 500 metres, turn right onto Street 1, then turn left onto Street 2.',
    'In 120 metres, turn right onto Street 1, then turn left onto Street 2.',
    'Turn right onto Street 1, then turn left onto Street 2.',
    'Turn left onto Street 2.',
    'In 120 metres, arrive at your destination.',
    'You have arrived.',
  ]);
});

it.each([
  [1000, 'km', '1 kilometre'],
  [1500, 'km', '1.5 kilometres'],
  [125, 'mi', '400 feet'],
  [800, 'mi', '0.5 miles'],
  [1609, 'mi', '1 mile'],
])('speaks %d m in %s as %s', (northM, units, expectedText) => {
  const ride = new TestRide(
    createRouteOption([
      [0, 0],
      [0, northM],
    ]),
  );

  ride.rider.standAt([0, 0]);

  expect(getTexts(ride, units)[0]).toContain(`In ${expectedText},`);
});

it('says how far the start is to a rider who has not been on the route', () => {
  const ride = new TestRide();

  ride.rider.standAt([300, 400]);

  expect(getTexts(ride)).toEqual(['Off route. The start is 500 metres away.']);
});

it('gives the next manoeuvre to a rider who is back on the route', () => {
  const ride = new TestRide();

  ride.rider.rideTo([60, 100]).standAt([0, 100]);

  expect(getTexts(ride).at(-1)).toBe(
    'Back on route. In 1.9 kilometres, arrive at your destination.',
  );
});

it('says to turn round', () => {
  const ride = new TestRide();

  ride.rider.rideTo([0, 300]).rideTo([0, 200]);

  expect(getTexts(ride).at(-1)).toBe('You are riding the wrong way. Turn round.');
});

it('gives the distance left when the route stops short', () => {
  const ride = new TestRide();
  const destination = { ...getPositionAt([120, 2000]), label: 'Boathouse' };
  ride.state = createRideState({ option: straightOption, destination });

  ride.rider.rideTo([0, 2000]);

  expect(getTexts(ride).at(-1)).toBe('The route ends here. Boathouse is 120 metres away.');
});
