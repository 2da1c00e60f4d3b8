import { fireEvent, render, screen } from '@testing-library/react-native';

import { BEACHES } from '@/config/beaches';
import { BeachMap } from '@/providers/ui/map/beach-map';
import { boundsOf } from '@/utils/map/projection';

jest.mock('@/config/environment', () => ({ MAPBOX_TOKEN: 'pk.placeholder' }));
jest.mock('@rnmapbox/maps', () => {
  const { View } = require('react-native');
  const ShapeSource = ({ id, shape }) => <View testID={id} shape={shape} />;
  return {
    setAccessToken: jest.fn(),
    setTelemetryEnabled: jest.fn(),
    StyleURL: {},
    MapView: View,
    Camera: View,
    ShapeSource,
    SymbolLayer: View,
    CircleLayer: View,
  };
});

test('Mapbox draws every pin with telemetry off, and the outline takes over when it fails', async () => {
  const onPick = jest.fn();
  await render(
    <BeachMap
      pins={BEACHES.map((beach) => ({ beach, level: 'LOW' }))}
      bounds={boundsOf(BEACHES)}
      onPick={onPick}
    />,
  );
  expect(require('@rnmapbox/maps').setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(screen.getByTestId('pins').props.shape.features).toHaveLength(231);

  await fireEvent(screen.getByTestId('mapbox-map'), 'didFinishLoadingMap');
  expect(screen.queryByTestId('outline-map')).toBeNull();
  await fireEvent(screen.getByTestId('mapbox-map'), 'press', { geometry: { coordinates: [3.39, 39.6] } });
  expect(onPick).toHaveBeenCalledWith({ lat: 39.6, lon: 3.39 });

  await fireEvent(screen.getByTestId('mapbox-map'), 'mapLoadingError');
  expect(screen.queryByTestId('mapbox-map')).toBeNull();
  expect(screen.getByTestId('outline-map')).toBeOnTheScreen();
});
