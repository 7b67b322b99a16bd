import { useEffect, useId, type ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { useOverlayStore } from './overlayStore';
import { Toast } from './Toast';

/** Renders the current toast and confirmation at the app's root while no Sheet is open. */
export function OverlayHost(): ReactElement | null {
  const isSheetOpen = useOverlayStore((state) => state.sheetIds.length > 0);
  return isSheetOpen ? null : <Overlays />;
}

/** Renders them inside the topmost Sheet, because its native modal covers the root. */
export function SheetOverlayHost(): ReactElement | null {
  const sheetId = useId();
  const isTopmost = useOverlayStore((state) => state.sheetIds.at(-1) === sheetId);
  useEffect(() => {
    useOverlayStore.setState((state) => ({ sheetIds: [...state.sheetIds, sheetId] }));
    return () =>
      useOverlayStore.setState((state) => ({ sheetIds: state.sheetIds.filter((id) => id !== sheetId) }));
  }, [sheetId]);
  return isTopmost ? <Overlays /> : null;
}

function Overlays(): ReactElement {
  const { toast, confirmation } = useOverlayStore();
  return (
    <>
      {toast && <Toast {...toast} />}
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  );
}
