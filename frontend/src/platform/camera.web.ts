import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

export { CameraView, useCameraPermissions } from 'expo-camera';

const overrides = { locateFile: () => String(decoderUrl) };

/** Left alone, the decoder that expo-camera uses in a browser fetches itself from a public CDN. */
export async function prepareDecoder(): Promise<void> {
  // Imported late, as expo-camera imports it; otherwise the bundler moves it into the code that every screen loads.
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}

export const HOW_TO_ALLOW_CAMERA = 'Allow the camera in this site’s settings, beside the browser’s address bar';

export const openCameraSettings = null;
