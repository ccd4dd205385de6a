import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useId } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import {
  createModalQueue,
  enqueueModal,
  getPresentedModalId,
  ModalsSuspendedContext,
} from './modalQueue';

/** The default queue serves the app's single window. Each modal provides another to its children. */
export const ModalQueueContext = createContext(createModalQueue());

interface ModalPresentation {
  /** True while the modal is visible and its route is focused. */
  isOpen: boolean;
  /** True while the caller may render its native `Modal`, the exit animation included. */
  isPresented: boolean;
}

/** Queues a native modal while `visible` is true. Every `Modal` in the app must use it. */
export function useModalPresentation(visible: boolean): ModalPresentation {
  const modalId = useId();
  const queue = use(ModalQueueContext);
  const isSuspended = use(ModalsSuspendedContext);
  const isFirstInQueue = useStore(queue, (state) => getPresentedModalId(state) === modalId);
  // iOS cannot present from a covered screen, whose modal would therefore block the queue.
  const isOpen = useIsFocused() && visible;

  useEffect(() => {
    if (!isOpen) return undefined;
    // KeyboardAvoidingView ignores a keyboard that opened before it was mounted.
    Keyboard.dismiss();
    return enqueueModal(queue, modalId);
  }, [isOpen, queue, modalId]);

  return { isOpen, isPresented: isFirstInQueue && !isSuspended };
}

export function useIsCoveredByModal(): boolean {
  return useStore(use(ModalQueueContext), (state) => getPresentedModalId(state) !== undefined);
}
