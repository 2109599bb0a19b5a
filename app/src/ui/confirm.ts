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

/** Asks in a sheet. Closing it counts as no. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useQuestion.setState({ asked: undefined });
      resolve(yes);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });
}
