import { AccessibilityInfo, Keyboard } from 'react-native';
import { create } from 'zustand';

import type { Tone } from '../../styles/theme';

const TOAST_DURATION_MS = 4000;

export interface ToastOptions {
  message: string;
  tone?: Tone;
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface OverlayState {
  /** The open sheets, in mount order. */
  sheetIds: string[];
  toast: ToastOptions | null;
  confirmation: (ConfirmOptions & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
  sheetIds: [],
  toast: null,
  confirmation: null,
}));

let toastTimer: ReturnType<typeof setTimeout> | undefined;
let isSuspended = false;

export function showToast(toast: ToastOptions): void {
  if (isSuspended) return;
  clearTimeout(toastTimer);
  // The keyboard covers the toast, and a failure must be seen.
  if (toast.tone === 'danger') Keyboard.dismiss();
  useOverlayStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
  toastTimer = setTimeout(() => useOverlayStore.setState({ toast: null }), TOAST_DURATION_MS);
}

/** Opens a dialog and resolves to the user's answer. A dialog that is already open resolves to false. */
export function askConfirmation(options: ConfirmOptions): Promise<boolean> {
  if (isSuspended) return Promise.resolve(false);
  resolveConfirmation(false);
  return new Promise((resolve) => useOverlayStore.setState({ confirmation: { ...options, resolve } }));
}

export function resolveConfirmation(isConfirmed: boolean): void {
  const { confirmation } = useOverlayStore.getState();
  useOverlayStore.setState({ confirmation: null });
  confirmation?.resolve(isConfirmed);
}

export function dismissOverlays(): void {
  clearTimeout(toastTimer);
  useOverlayStore.setState({ toast: null });
  resolveConfirmation(false);
}

/** Dismisses the overlays, and drops toasts and declines confirmations until the returned function is called. */
export function suspendOverlays(): () => void {
  dismissOverlays();
  isSuspended = true;
  return () => {
    isSuspended = false;
  };
}
