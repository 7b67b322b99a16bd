import { create } from 'zustand';

interface AlertState {
  /** The texts of the operator alerts that staff screens show until dismissed, oldest first. */
  texts: string[];
}

export const useAlertStore = create<AlertState>(() => ({ texts: [] }));

export function addAlert(text: string): void {
  useAlertStore.setState(({ texts }) => ({ texts: texts.includes(text) ? texts : [...texts, text] }));
}

export function dismissAlert(text: string): void {
  useAlertStore.setState(({ texts }) => ({ texts: texts.filter((other) => other !== text) }));
}

export function clearAlerts(): void {
  useAlertStore.setState({ texts: [] });
}
