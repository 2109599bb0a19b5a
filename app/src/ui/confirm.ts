import { create } from 'zustand';

interface Question {
  title: string;
  /** What will happen. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const useQuestion = create<{ asked?: Question & { answer: (yes: boolean) => void } }>(
  () => ({}),
);

export const dismissQuestion = () => useQuestion.getState().asked?.answer(false);

/** Asks in a sheet. Closing it counts as no. */
export function confirm(question: Question): Promise<boolean> {
  dismissQuestion();
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useQuestion.setState({ asked: undefined });
      resolve(yes);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });
}
