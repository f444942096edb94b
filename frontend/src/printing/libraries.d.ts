// These parts of the two drawing libraries work without a mounted component, and ship no types.

declare module 'jsbarcode/bin/barcodes/CODE128' {
  export class CODE128 {
    constructor(text: string, options: object);
    /** `data` has a 1 for each dark module and a 0 for each light one. */
    encode(): { data: string };
  }
}

declare module 'react-native-qrcode-svg/src/genMatrix' {
  export default function genMatrix(text: string, errorCorrection: 'L' | 'M' | 'Q' | 'H'): number[][];
}

declare module 'react-native-qrcode-svg/src/transformMatrixIntoPath' {
  export default function transformMatrixIntoPath(matrix: number[][], size: number): { path: string };
}
