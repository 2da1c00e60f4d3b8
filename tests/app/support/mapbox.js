// Stands in for the native half of @rnmapbox/maps 10.3.5. Its JavaScript half runs as it is.
const { NativeModules } = require('react-native');

require('@rnmapbox/maps/setup-jest');

// The package's own stand-in leaves these out.
for (const name of ['MapLoadingError', 'CameraChanged']) NativeModules.RNMBXModule.EventTypes[name] = name;
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

const stops = [];
NativeModules.RNMBXCameraModule.updateCameraStop = async (_view, stop) => void stops.push(stop);

global.device.mapbox = {
  /** Every place that the app has sent the camera to. */
  stops,
  setTelemetryEnabled: NativeModules.RNMBXModule.setTelemetryEnabled,
};
