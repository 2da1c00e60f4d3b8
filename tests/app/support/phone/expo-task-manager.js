const { device } = global;

export const defineTask = (_name, task) => void (device.task = task);
export const isTaskRegisteredAsync = async () => device.savedRegions !== null;
export const getTaskOptionsAsync = async () => device.savedRegions && { regions: device.savedRegions };

export async function unregisterTaskAsync(name) {
  if (!device.savedRegions) throw new Error(`Task '${name}' not found.`);
  Object.assign(device, { savedRegions: null, geofences: [] });
}
