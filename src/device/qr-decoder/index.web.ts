import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points expo-camera's decoder at our own copy. By default it loads one from a CDN. */
export function prepareQrDecoder(): void {
    prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });
}
