// The camera library would fetch this file from a CDN. As an asset it comes from our own server.
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => decoderUrl };

export async function prepareQrDecoder() {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error) => {
    // The library would otherwise remember the failure.
    purgeZXingModule();
    throw error;
  });
}
