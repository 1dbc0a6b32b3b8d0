import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { ServicesContext } from '@/contexts/ServicesContext';
import { SystemThemeProvider } from '@/contexts/AppThemeContext';
import { createFakeServices } from '@/test/fakeServices';

import { GoogleMapView } from './GoogleMapView';

const mockNativeMap = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  fitToCoordinates: jest.fn(),
  getCamera: async () => ({ center: { latitude: -17, longitude: 180 }, zoom: 9 }),
  getMapBoundaries: async () => ({
    southWest: { latitude: -18, longitude: 179 },
    northEast: { latitude: -16, longitude: -179 },
  }),
};

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View: HostView } = jest.requireActual('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function NativeMapView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockNativeMap);
      return <HostView testID="map" {...props} />;
    },
    Marker: (props) => <HostView testID="marker" {...props} />,
    Polyline: (props) => <HostView testID="line" {...props} />,
  };
});

const position = { lat: 49, lng: 8 };
const cameraTarget = { center: position, zoom: 15 };
const padding = { top: 100, bottom: 300 };
const marker = { key: 'pin', position, size: 40, view: <View />, accessibilityLabel: 'Pin' };

function createMap(props) {
  return (
    <ServicesContext value={createFakeServices()}>
      <SystemThemeProvider>
        <GoogleMapView cameraTarget={cameraTarget} {...props} />
      </SystemThemeProvider>
    </ServicesContext>
  );
}

function renderReadyMap(props) {
  render(createMap(props));
  fireEvent(screen.getByTestId('map'), 'mapReady');
}

beforeEach(() => jest.clearAllMocks());

it('uses the Google provider', () => {
  render(createMap());

  expect(screen.getByTestId('map')).toHaveProp('provider', 'google');
});

describe('before the map is ready', () => {
  it('passes no padding', () => {
    render(createMap({ padding }));

    expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();
  });

  it('does not fit positions', () => {
    render(createMap({ cameraTarget: { fitPositions: [position] } }));

    expect(mockNativeMap.fitToCoordinates).not.toHaveBeenCalled();
  });
});

describe('once the map is ready', () => {
  it('passes the padding', () => {
    renderReadyMap({ padding });

    expect(screen.getByTestId('map').props.mapPadding).toMatchObject(padding);
  });

  it('fits positions with a margin that leaves out the padding', () => {
    renderReadyMap({ padding, cameraTarget: { fitPositions: [position] } });

    expect(mockNativeMap.fitToCoordinates).toHaveBeenCalledWith([{ latitude: 49, longitude: 8 }], {
      animated: true,
      edgePadding: { top: 32, right: 32, bottom: 32, left: 32 },
    });
  });

  it('moves the camera without animation for a duration of 0', () => {
    renderReadyMap({ cameraTarget: { ...cameraTarget, durationMs: 0 } });

    expect(mockNativeMap.setCamera).toHaveBeenCalledTimes(1);
  });

  it('moves the camera again when the padding changes', () => {
    renderReadyMap();

    screen.rerender(createMap({ padding }));

    expect(mockNativeMap.animateCamera).toHaveBeenCalledTimes(2);
  });

  it('moves the camera again when Android restores the map', () => {
    renderReadyMap();

    fireEvent(screen.getByTestId('map'), 'mapReady');

    expect(mockNativeMap.animateCamera).toHaveBeenCalledTimes(2);
  });

  it('leaves a camera that the rider has moved when the padding changes', () => {
    renderReadyMap();
    fireEvent(screen.getByTestId('map'), 'regionChangeStart', {}, { isGesture: true });

    screen.rerender(createMap({ padding }));

    expect(mockNativeMap.animateCamera).toHaveBeenCalledTimes(1);
  });

  it('reports a viewport that crosses the antimeridian', async () => {
    const onViewportChange = jest.fn();

    renderReadyMap({ onViewportChange });

    await waitFor(() =>
      expect(onViewportChange).toHaveBeenCalledWith({
        center: { lat: -17, lng: 180 },
        zoom: 9,
        box: { west: 179, south: -18, east: -179, north: -16 },
      }),
    );
  });
});

it("stops tracking a marker's view after the first draw", () => {
  renderReadyMap({ markers: [marker] });

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
});

it('reports the position where a dragged marker is dropped', () => {
  const onDragEnd = jest.fn();
  renderReadyMap({ markers: [{ ...marker, onDragEnd }] });

  fireEvent(screen.getByTestId('marker'), 'dragEnd', {
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });

  expect(onDragEnd).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

it("reports a tap on one of Google's labels as a tap on the map", () => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });

  fireEvent(screen.getByTestId('map'), 'poiClick', {
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });

  expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

it("keeps a line's coordinates while its positions are unchanged", () => {
  const line = { key: 'route', positions: [position], color: 'green', width: 6, zIndex: 1 };
  renderReadyMap({ lines: [line] });
  const { coordinates } = screen.getByTestId('line').props;

  screen.rerender(createMap({ lines: [{ ...line, width: 9 }] }));

  expect(screen.getByTestId('line').props.coordinates).toBe(coordinates);
});
