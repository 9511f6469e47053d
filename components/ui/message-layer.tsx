import { useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';

import { useQuestions } from '@/stores/confirm';
import { useToasts } from '@/stores/toast';

import { QuestionDialog } from './question-dialog';
import { ToastBar } from './toast-bar';

const useLayers = create<{ readonly ids: readonly string[] }>(() => ({ ids: [] }));

/**
 * Shows toasts and questions. Nothing outside a native modal can be drawn over it, so the root and every
 * dialog and sheet has a layer, and only the topmost one speaks.
 */
export function MessageLayer(): ReactNode {
  const id = useId();
  const isTopmost = useLayers(({ ids }) => ids[ids.length - 1] === id);
  const toast = useToasts(({ toasts }) => toasts[toasts.length - 1]);
  const question = useQuestions(({ questions }) => questions[0]);

  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!isTopmost) return null;
  return (
    <>
      {toast && <ToastBar toast={toast} />}
      {question && <QuestionDialog question={question} />}
    </>
  );
}
