/** "Floor: 4 · Stock room: 3", for the `locationCounts` of a product. */
export const formatLocationCounts = (
  locationCounts,
  { formatFilterValue, formatNumber },
  separator = ' · '
) =>
  locationCounts
    .map(({ value, count }) => `${formatFilterValue(value)}: ${formatNumber(count)}`)
    .join(separator);
