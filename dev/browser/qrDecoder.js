import { prepareZXingModule } from 'barcode-detector/polyfill';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/**
 * Points the BarcodeDetector polyfill, which expo-camera uses, at a local file instead of a CDN.
 * The file loads at once, so that the first scan works even if the browser is offline by then.
 */
export function installQrDecoder() {
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl }, fireImmediately: true });
}
