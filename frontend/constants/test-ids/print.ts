export const printIds = {
  sheet: 'print-sheet',
  part: (part: string) => `print-part-${part}`,
  copies: (count: number) => `print-copies-${count}`,
  marks: 'print-marks',
  count: 'print-count',
  start: 'print-start',
  printed: 'print-printed',
  notPrinted: 'print-not-printed',
  problem: 'print-problem',
  helpToggle: 'print-help-toggle',
  help: 'print-help',
  frame: 'print-frame',
} as const;
