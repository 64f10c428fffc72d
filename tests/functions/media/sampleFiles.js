import { PNG } from 'pngjs';

export const PDF_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');
export const PNG_BYTES = PNG.sync.write(new PNG({ width: 1, height: 1 }));
export const JPEG_BYTES = Buffer.from('ffd8ffe000104a46494600', 'hex');
export const WEBP_BYTES = Buffer.from('RIFF\0\0\0\0WEBPVP8 ');
export const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
