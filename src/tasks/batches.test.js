import { forEachInBatches } from './batches';

const ELEMENTS = Array.from({ length: 1201 }, (_, index) => index);

afterEach(() => jest.restoreAllMocks());

it('visits every element once, in order', async () => {
  const visitedElements = [];

  await forEachInBatches(ELEMENTS, element => visitedElements.push(element));

  expect(visitedElements).toEqual(ELEMENTS);
});

it('rejects with the code "cancelled" after the signal is aborted', async () => {
  const controller = new AbortController();

  const options = forEachInBatches(ELEMENTS, () => controller.abort(), {
    signal: controller.signal,
  });

  await expect(options).rejects.toMatchObject({ code: 'cancelled' });
});

it('lets a timer run before work that exceeds a time slice is complete', async () => {
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);

  await forEachInBatches(ELEMENTS, () => {
    elapsedMs += 1;
  });

  expect(onTimeout).toHaveBeenCalled();
});
