/** iOS and Android decode QR codes natively, so only the browser version has work to do. */
export function prepareQrDecoder(): void {}
