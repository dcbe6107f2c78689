/** The standard normal quantile for a significance level of 0.001. */
const NORMAL_QUANTILE = 3.0902;

/** The Wilson–Hilferty approximation of the chi-square distribution's critical value. */
function getCriticalValue(degreesOfFreedom: number) {
  const variance = 2 / (9 * degreesOfFreedom);
  return degreesOfFreedom * (1 - variance + NORMAL_QUANTILE * Math.sqrt(variance)) ** 3;
}

/** Pearson's test of whether `counts` fit `weights`, which are equal unless given. */
export function passesChiSquareTest(counts: number[], weights = counts.map(() => 1)) {
  const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
  const countPerWeight = sumValues(counts) / sumValues(weights);
  const statistic = sumValues(
    counts.map((count, index) => {
      const expectedCount = weights[index]! * countPerWeight;
      return (count - expectedCount) ** 2 / expectedCount;
    }),
  );
  return statistic < getCriticalValue(counts.length - 1);
}
