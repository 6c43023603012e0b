import { prepareZXingModule } from 'barcode-detector/polyfill';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points the BarcodeDetector polyfill, which expo-camera uses, at a local file instead of a CDN. */
export function installQrDecoder() {
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
