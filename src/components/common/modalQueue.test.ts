import {
  createModalQueue,
  enqueueModal,
  getPresentedModalId,
  MODAL_DISMISSAL_DURATION_MS,
  MODAL_EXIT_DURATION_MS,
} from './modalQueue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createQueueOfTwo() {
  const queue = createModalQueue();
  const dismissSheet = enqueueModal(queue, 'sheet');
  const dismissDialog = enqueueModal(queue, 'dialog');
  return { queue, dismissSheet, dismissDialog };
}

it('presents only the first modal', () => {
  const { queue } = createQueueOfTwo();

  expect(getPresentedModalId(queue.getState())).toBe('sheet');
});

it('presents no modal between the exit animation and the end of the dismissal', () => {
  const { queue, dismissSheet } = createQueueOfTwo();

  dismissSheet();
  jest.advanceTimersByTime(MODAL_EXIT_DURATION_MS);

  expect(getPresentedModalId(queue.getState())).toBeUndefined();
});

it('presents the next modal after the dismissal', () => {
  const { queue, dismissSheet } = createQueueOfTwo();

  dismissSheet();
  jest.advanceTimersByTime(MODAL_DISMISSAL_DURATION_MS);

  expect(getPresentedModalId(queue.getState())).toBe('dialog');
});

it('never presents a modal that was dismissed while queued', () => {
  const { queue, dismissSheet, dismissDialog } = createQueueOfTwo();

  dismissDialog();
  dismissSheet();
  jest.advanceTimersByTime(MODAL_DISMISSAL_DURATION_MS);

  expect(getPresentedModalId(queue.getState())).toBeUndefined();
});

it('presents the next modal on time when a modal reopens and closes during its exit', () => {
  const { queue, dismissSheet } = createQueueOfTwo();
  dismissSheet();
  jest.advanceTimersByTime(50);

  const dismissReopenedSheet = enqueueModal(queue, 'sheet');
  dismissReopenedSheet();
  jest.advanceTimersByTime(MODAL_DISMISSAL_DURATION_MS - 50);

  expect(getPresentedModalId(queue.getState())).toBe('dialog');
});
