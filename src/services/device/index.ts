export { DeviceProvider, useDevice } from './DeviceProvider';
export { serializeMultipartBody } from './multipart';
export type * from './types';
