import { StepRunner } from './StepRunner';

it('reports the progress of step 2 of 4 within the second quarter', async () => {
  const onProgress = jest.fn();
  const steps = new StepRunner(4, { onProgress });
  await steps.runNext(() => {});

  await steps.runNext(step => step.onProgress(0.5));

  expect(onProgress.mock.calls).toEqual([[0.375]]);
});

it('starts no step after a cancellation', async () => {
  const controller = new AbortController();
  const steps = new StepRunner(2, { signal: controller.signal });
  await steps.runNext(() => controller.abort());

  await expect(steps.runNext(() => {})).rejects.toMatchObject({ code: 'cancelled' });
});
