import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

export const MODAL_EXIT_DURATION_MS = 160;

/** The exit animation plus the time that iOS needs to release the presented view controller. */
export const MODAL_DISMISSAL_DURATION_MS = MODAL_EXIT_DURATION_MS + 90;

/** True hides every modal at once, because no view can cover a native modal. */
export const ModalsSuspendedContext = createContext(false);

interface ModalRequest {
  modalId: string;
}

interface ModalQueueState {
  requests: ModalRequest[];
  isDismissing: boolean;
}

/** iOS presents one modal per view controller, so sibling modals are presented in FIFO order. */
export type ModalQueue = StoreApi<ModalQueueState>;

export function createModalQueue(): ModalQueue {
  return createStore<ModalQueueState>(() => ({ requests: [], isDismissing: false }));
}

export function getPresentedModalId({
  requests,
  isDismissing,
}: ModalQueueState): string | undefined {
  return isDismissing ? undefined : requests[0]?.modalId;
}

/** Appends `modalId` to `queue` and returns the function that dismisses it. */
export function enqueueModal(queue: ModalQueue, modalId: string): () => void {
  const request = { modalId };
  queue.setState(({ requests }) => ({ requests: [...requests, request] }));

  function getOtherRequests(): ModalRequest[] {
    return queue.getState().requests.filter((queuedRequest) => queuedRequest !== request);
  }

  return function dismissModal(): void {
    const { requests, isDismissing } = queue.getState();
    // A modal that reopens during its exit animation has two requests with the same modalId.
    if (isDismissing || requests[0] !== request) {
      queue.setState({ requests: getOtherRequests() });
      return;
    }
    setTimeout(() => {
      queue.setState({ requests: getOtherRequests(), isDismissing: true });
      setTimeout(
        () => queue.setState({ isDismissing: false }),
        MODAL_DISMISSAL_DURATION_MS - MODAL_EXIT_DURATION_MS,
      );
    }, MODAL_EXIT_DURATION_MS);
  };
}
