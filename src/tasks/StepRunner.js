import { throwIfCancelled } from './batches';

/** Runs the steps of one task in turn, and reports step N of M as the Nth share of its progress. */
export class StepRunner {
  #stepCount;
  #options;
  #completedCount = 0;

  /** @param {import('./batches').TaskOptions} [options] */
  constructor(stepCount, options = {}) {
    this.#stepCount = stepCount;
    this.#options = options;
  }

  /** Resolves to the result of `runStep(stepOptions)`. */
  async runNext(runStep) {
    const { signal, onProgress } = this.#options;
    throwIfCancelled(signal);
    const result = await runStep({
      signal,
      onProgress: fraction => onProgress?.((this.#completedCount + fraction) / this.#stepCount),
    });
    this.#completedCount += 1;
    return result;
  }
}
