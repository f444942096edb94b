import { prepareZXingModule } from 'barcode-detector';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

export { CameraView, useCameraPermissions } from 'expo-camera';

// Left alone, the decoder that expo-camera uses in a browser fetches itself from a public CDN.
prepareZXingModule({ overrides: { locateFile: () => String(decoderUrl) } });

export const HOW_TO_ALLOW_CAMERA = 'Allow the camera in this site’s settings, beside the browser’s address bar';

export const openCameraSettings = null;
