import { PlacePickerScreen } from '@/screens/PlacePickerScreen';
import { PlaceSearchScreen } from '@/screens/PlaceSearchScreen';
import { RouteStepsScreen } from '@/screens/RouteStepsScreen';

export const plannerScreens = {
  // The fields are at the same position on both screens, so a fade keeps them still.
  PlaceSearch: {
    screen: PlaceSearchScreen,
    options: { animation: 'fade', animationDuration: 150 },
  },
  PlacePicker: PlacePickerScreen,
  RouteSteps: RouteStepsScreen,
} as const;
