import { createContext, use } from 'react';

type RequestParentApproval = () => Promise<boolean>;

export const ApprovalRequestContext = createContext<RequestParentApproval | null>(null);

/**
 * Returns `requestParentApproval`, which opens the gate and resolves to true after a pass or to
 * false when the gate is closed. A pass authorizes one request: a second request made while the
 * gate is open resolves to false at once.
 */
export function useParentApproval(): RequestParentApproval {
  const requestParentApproval = use(ApprovalRequestContext);
  if (requestParentApproval === null) {
    throw new Error('useParentApproval requires a ParentGateProvider');
  }
  return requestParentApproval;
}
