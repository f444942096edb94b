/** Past any of these the answer is a quick refusal that names the limit. */
export const LIMITS = {
  cargoLines: 200,
  ledgerLines: 100,
  name: 200,
  address: 500,
  reason: 500,
  remarks: 2_000,
  amountCents: 9_999_999_999,
  packages: 999_999,
  weightHundredths: 9_999_999_999,
  volumeThousandths: 999_999_999,
  requestBytes: 1_048_576,
  pageRows: 200,
  importBytes: 52_428_800,
} as const;
