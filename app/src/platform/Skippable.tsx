import { useRef, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

type Edge = RefObject<HTMLButtonElement | null>;

function SkipButton({ ref, to }: { ref: Edge; to: Edge }) {
  const { t } = useTranslation();
  return (
    <div className="skip">
      <button ref={ref} onClick={() => to.current?.focus()}>
        {t('common.skipList')}
      </button>
    </div>
  );
}

/** In a browser, a button at each end leads to the other, so that the Tab key can get past a long list. */
export function Skippable({ long, children }: { long: boolean; children: ReactNode }) {
  const before = useRef<HTMLButtonElement>(null);
  const after = useRef<HTMLButtonElement>(null);
  return (
    <>
      {long && <SkipButton ref={before} to={after} />}
      {children}
      {long && <SkipButton ref={after} to={before} />}
    </>
  );
}
