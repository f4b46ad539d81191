import jsQR from 'jsqr';
import { PNG } from 'pngjs';

export function decodeQrCode(screenshot: Buffer) {
  const { data, width, height } = PNG.sync.read(screenshot);
  const qrCode = jsQR(new Uint8ClampedArray(data), width, height);
  if (!qrCode) throw new Error(`screenshot (${width}x${height}) has no readable QR code`);
  return qrCode.data;
}
