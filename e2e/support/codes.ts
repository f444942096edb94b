import { PDFiumLibrary } from '@hyzyla/pdfium';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import {
  prepareZXingModule,
  readBarcodes,
  writeBarcode,
  type BarcodeSymbol,
  type WriterOptions,
} from 'zxing-wasm/full';

// Given its own file, the library fetches nothing.
const wasm = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/full/zxing_full.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

/** A code at one pixel a module, drawn by another encoder than the app's. */
export async function drawCode(text: string, options: WriterOptions): Promise<BarcodeSymbol> {
  const { symbol, error } = await writeBarcode(text, options);
  if (error) throw new Error(error);
  return symbol;
}

export type PdfPage = { text: string; codes: string[] };

const DPI = 200;

/** Each page's text, and the codes that can be read from its picture, as `Format:text`. */
export async function readPdf(pdf: Buffer): Promise<PdfPage[]> {
  const library = await PDFiumLibrary.init();
  const pages: PdfPage[] = [];
  for (const page of (await library.loadDocument(pdf)).pages()) {
    // Rendering closes the page, so its text is read first.
    const text = page.getText().replace(/\s+/g, ' ');
    const { data, width, height } = await page.render({ scale: DPI / 72, render: 'bitmap' });
    const picture = { data: new Uint8ClampedArray(data), width, height } as ImageData;
    const codes = await readBarcodes(picture, { formats: ['Code128', 'QRCode'], tryRotate: false, tryInvert: false });
    pages.push({
      text,
      codes: codes.map((code) => `${code.format}:${code.text}`).sort(),
    });
  }
  library.destroy();
  return pages;
}
