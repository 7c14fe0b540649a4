/** The server's formula, in integers, so that a preview never differs from the result. */
export function calculatePoints(spendSen: number, pointsPerRinggit: number): number {
  const rateHundredths = Math.round(pointsPerRinggit * 100);
  return Math.floor((spendSen * rateHundredths) / 10_000);
}
