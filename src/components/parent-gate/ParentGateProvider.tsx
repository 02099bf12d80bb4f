import { useCallback, useRef, useState, type ReactNode } from 'react';

import { OverlayHost, ThemeScope } from '@/design-system';

import { GateOverlay } from './GateOverlay';
import { ApprovalRequestContext } from './useParentApproval';

type Props = { children: ReactNode };

/** Supplies `useParentApproval` to `children` and renders the gate above them. */
export function ParentGateProvider({ children }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const resolveRequestRef = useRef<((isApproved: boolean) => void) | null>(null);

  const requestParentApproval = useCallback(async () => {
    if (resolveRequestRef.current !== null) {
      return false;
    }
    setIsOpen(true);
    return new Promise<boolean>((resolve) => {
      resolveRequestRef.current = resolve;
    });
  }, []);

  const closeGate = (isApproved: boolean) => {
    resolveRequestRef.current?.(isApproved);
    resolveRequestRef.current = null;
    setIsOpen(false);
  };

  const overlay = isOpen && (
    <ThemeScope theme="parent">
      <GateOverlay onPass={() => closeGate(true)} onClose={() => closeGate(false)} />
    </ThemeScope>
  );

  return (
    <ApprovalRequestContext value={requestParentApproval}>
      <OverlayHost overlay={overlay}>{children}</OverlayHost>
    </ApprovalRequestContext>
  );
}
