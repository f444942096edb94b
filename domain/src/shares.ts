/** Each amount's part of their sum in whole percents that add up to 100: the largest remainders are rounded up. */
export function percentShares(amounts: readonly number[]): number[] {
  const sum = amounts.reduce((total, amount) => total + amount, 0);
  if (sum === 0) return amounts.map(() => 0);

  const exact = amounts.map((amount) => (amount * 100) / sum);
  const missing = exact.reduce((left, share) => left - Math.floor(share), 100);
  const roundedUp = exact
    .map((share, at) => ({ at, remainder: share % 1 }))
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, missing);
  return exact.map((share, at) => Math.floor(share) + Number(roundedUp.some((up) => up.at === at)));
}
