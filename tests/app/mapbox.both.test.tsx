import { Platform } from 'react-native';

import { device, fire, happen, launch, MILLOR, press } from './support/app.tsx';

jest.mock('@/config/environment', () => ({
  ...jest.requireActual('@/config/environment'),
  MAPBOX_TOKEN: 'pk.placeholder',
}));
jest.mock('@rnmapbox/maps', () => {
  require('./support/mapbox.js');
  return jest.requireActual('@rnmapbox/maps');
});

let screen;

const natives = (type) => screen.container.queryAll((node) => node.type === type);
const mapView = () => natives('RNMBXMapView')[0];
const outline = () => screen.queryByTestId('outline-map');
const features = (id) =>
  JSON.parse(natives('RNMBXShapeSource').find(({ props }) => props.id === id).props.shape).features;
const placeOf = ({ centerCoordinate, zoom }) => [...JSON.parse(centerCoordinate).geometry.coordinates, zoom];

/** Events as the native view sends them. */
const send = (handler, type, payload = {}) =>
  happen(() => mapView().props[handler]({ nativeEvent: { type, payload: JSON.stringify(payload) } }));
const finishLoading = () => send('onMapChange', 'DidFinishLoadingMap');
const dragTo = ({ lon, lat }, zoom) =>
  send('onCameraChanged', 'camerachanged', { properties: { center: [lon, lat], zoom } });
const tapAt = ({ lon, lat }) => send('onPress', 'press', { geometry: { coordinates: [lon, lat] } });
/** iOS tells of every tile or style that fails. Android's subscription to the event is an empty function. */
const failToLoad = async (payload) =>
  Platform.OS === 'ios' && send('onMapChange', 'MapLoadingError', payload);

/** MapView mounts its native view only once it is laid out. */
const layOut = () =>
  fire(screen.getByTestId('mapbox-map'), 'layout', { nativeEvent: { layout: { width: 358, height: 320 } } });

async function open() {
  screen = await launch('/');
  await layOut();
}

test('the outline serves until Mapbox has drawn, and a failed tile takes nothing away', async () => {
  await open();
  expect(device.mapbox.setTelemetryEnabled.mock.calls).toEqual([[false]]);
  await failToLoad({ error: 'The style could not be loaded' });
  expect(screen.getByTestId('pins-WATCH')).toBeOnTheScreen();

  await finishLoading();
  const view = mapView();
  await failToLoad({ error: 'Timed out', tileId: 'x:130 y:97 z:8', sourceId: 'composite' });
  expect(mapView()).toBe(view);
  expect(outline()).toBeNull();
  expect(view.props.requestDisallowInterceptTouchEvent).toBe(true);
});

test('every pin is a bundled picture, worse levels on top, and a tap goes by the zoom', async () => {
  await open();
  await finishLoading();
  const pins = features('pins').map(({ properties }) => properties);
  const orderOf = (level) => pins.find((pin) => pin.level === level).order;
  expect(pins).toHaveLength(231);
  expect(orderOf('WATCH')).toBeGreaterThan(orderOf('LOW'));
  expect(Object.keys(natives('RNMBXImages')[0].props.images)).toEqual(
    expect.arrayContaining(pins.map(({ level }) => level)),
  );
  expect(natives('RNMBXSymbolLayer').map(({ props }) => 'textField' in props.reactStyle)).toEqual([
    false,
    false,
  ]);

  const outAtSea = { lat: MILLOR.lat, lon: MILLOR.lon + 0.04 };
  await tapAt(outAtSea);
  expect(screen.getByTestId('preview')).toBeOnTheScreen();
  await dragTo(MILLOR, 13);
  await tapAt(outAtSea);
  expect(screen.queryByTestId('preview')).toBeNull();
  await tapAt(MILLOR);
  expect(screen.getByTestId('preview')).toHaveTextContent(/Cala Millor/);
});

test('the camera stays where it was dragged through a search, the list and another day', async () => {
  await open();
  await finishLoading();
  await dragTo(MILLOR, 12);
  const view = mapView();
  device.mapbox.stops.length = 0;

  await fire(screen.getByLabelText('Search beaches'), 'changeText', 'trenc');
  await press('Clear the search', 'Show as a list', 'Show the map');
  await fire(screen.getByRole('radio', { name: 'Wed 12' }), 'press');
  expect(mapView()).toBe(view);
  expect(device.mapbox.stops).toEqual([]);

  await press('Zoom in');
  expect(device.mapbox.stops.map(placeOf)).toEqual([
    [expect.closeTo(MILLOR.lon, 6), expect.closeTo(MILLOR.lat, 6), 13],
  ]);
});

test('the user’s dot is drawn, and Mapbox is asked for the same view as without it', async () => {
  const views = [];
  for (const position of [null, MILLOR]) {
    device.position = position;
    await open();
    await finishLoading();
    await press('Zoom in');
    expect(features('user')).toHaveLength(position ? 1 : 0);
    views.push([natives('RNMBXCamera')[0].props.defaultStop, ...device.mapbox.stops].map(placeOf));
  }
  expect(views[1]).toEqual(views[0]);
});
