import { openSettings } from 'expo-linking';

export { CameraView, useCameraPermissions, type BarcodeScanningResult } from 'expo-camera';

/** Awaited before a camera is mounted. A phone's decoder is built in. */
export async function prepareDecoder(): Promise<void> {}

export const HOW_TO_ALLOW_CAMERA = 'Allow the camera for Waybills in Settings';

/** Null where an app cannot open its own settings. */
export const openCameraSettings: (() => Promise<void>) | null = openSettings;
