import { useNavigation } from '@react-navigation/native';

/** Returns a function that shows the Map tab with the sheet of a point. */
export function useShowPointOnMap(): (pointId: string) => void {
  const navigation = useNavigation();
  return (pointId) =>
    navigation.navigate('Tabs', { screen: 'Map', params: { pointId } }, { pop: true });
}
