import { create } from 'zustand';

export interface Question {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  /** "Cancel" unless given. */
  readonly cancelLabel?: string;
  readonly destructive?: boolean;
}

export interface OpenQuestion extends Question {
  readonly answer: (confirmed: boolean) => void;
}

/** In the order asked. The first one is on screen. */
export const useQuestions = create<{ readonly questions: readonly OpenQuestion[] }>(() => ({
  questions: [],
}));

export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const open: OpenQuestion = {
      ...question,
      answer: (confirmed) => {
        useQuestions.setState(({ questions }) => ({
          questions: questions.filter((other) => other !== open),
        }));
        resolve(confirmed);
      },
    };
    useQuestions.setState(({ questions }) => ({ questions: [...questions, open] }));
  });
}
