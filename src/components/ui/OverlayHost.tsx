import { useEffect, useId, type ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { useOverlayStore } from './overlayStore';
import { Toast } from './Toast';

/**
 * Renders the current toast and confirmation. The app root and each open Sheet mount one host, because a native
 * modal covers everything outside it, and iOS presents a second modal only from inside the first.
 */
export function OverlayHost(): ReactElement | null {
  const hostId = useId();
  const { hostIds, toast, confirmation } = useOverlayStore();
  useEffect(() => {
    useOverlayStore.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () =>
      useOverlayStore.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  if (hostIds.at(-1) !== hostId) return null;
  return (
    <>
      {toast && <Toast {...toast} />}
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  );
}
