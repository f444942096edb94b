import { CODE128 } from 'jsbarcode/bin/barcodes/CODE128';
import genMatrix from 'react-native-qrcode-svg/src/genMatrix';
import transformMatrixIntoPath from 'react-native-qrcode-svg/src/transformMatrixIntoPath';

/** An SVG path in a box that is `modules` wide, with the blank margin that a reader needs. */
export type Drawing = { path: string; modules: number };

const BAR_MARGIN = 10;

/** A path to fill, one unit high. */
export function code128(text: string): Drawing {
  const { data } = new CODE128(text, {}).encode();
  const bars = Array.from(data.matchAll(/1+/g), ({ index, 0: bar }) => {
    return `M${BAR_MARGIN + index} 0h${bar.length}v1h-${bar.length}z`;
  });
  return { path: bars.join(''), modules: data.length + 2 * BAR_MARGIN };
}

const QR_MARGIN = 4;

/** A path to stroke, one unit thick, in a square. */
export function qrCode(text: string): Drawing {
  const matrix = genMatrix(text, 'M');
  const blank = Array<number>(QR_MARGIN).fill(0);
  const blankRows = blank.map((): number[] => []);
  const framed = [...blankRows, ...matrix.map((row) => [...blank, ...row, ...blank]), ...blankRows];
  return { path: transformMatrixIntoPath(framed, framed.length).path, modules: framed.length };
}
