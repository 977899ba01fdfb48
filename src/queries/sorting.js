import { createYieldFunction } from '../tasks';

const RUN_LENGTH = 2048;

/** Compares by UTF-16 code unit, so that the order depends on neither locale nor platform. */
export const compareText = (first, second) => {
  if (first === second) return 0;
  return first < second ? -1 : 1;
};

const mergeRuns = async (left, right, compare, yieldIfDue) => {
  if (compare(left.at(-1), right[0]) <= 0) return left.concat(right);

  const merged = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    if (merged.length % RUN_LENGTH === 0) await yieldIfDue();
    if (compare(left[leftIndex], right[rightIndex]) <= 0) {
      merged.push(left[leftIndex]);
      leftIndex += 1;
    } else {
      merged.push(right[rightIndex]);
      rightIndex += 1;
    }
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
};

/** Returns a stably sorted copy of `elements` without blocking the event loop. */
export const sortInBatches = async (elements, compare, options) => {
  const yieldIfDue = createYieldFunction(options);

  const sortRange = async (startIndex, endIndex) => {
    const yieldInRange = () => yieldIfDue(endIndex / elements.length);
    if (endIndex - startIndex <= RUN_LENGTH) {
      await yieldInRange();
      return elements.slice(startIndex, endIndex).sort(compare);
    }
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const left = await sortRange(startIndex, middleIndex);
    const right = await sortRange(middleIndex, endIndex);
    return mergeRuns(left, right, compare, yieldInRange);
  };

  return sortRange(0, elements.length);
};
