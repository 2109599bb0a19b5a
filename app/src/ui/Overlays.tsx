import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { ConfirmSheet } from './ConfirmSheet';
import { ToastLine } from './ToastLine';

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Draws the toast and the question. The root and each open sheet hold one, and only the topmost
 * draws: a phone shows nothing above a modal unless it is inside it.
 */
export function Overlays({ root = false }) {
  const id = useId();
  const topmost = useOpenSheets(({ ids }) => (root ? ids.length === 0 : ids.at(-1) === id));

  useEffect(() => {
    if (root) return;
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, root]);

  if (!topmost) return null;
  return (
    <>
      <ToastLine />
      <ConfirmSheet />
    </>
  );
}
