import { RideScreen } from '@/screens/RideScreen';

export const rideScreens = {
  // A pan of the map that starts at the screen's edge must not end the ride.
  Ride: { screen: RideScreen, options: { gestureEnabled: false } },
};
