import { create } from 'zustand';

/** The view that shows what an alert reports. */
export type AlertDestination = 'today' | 'outbox';

export interface Alert {
  text: string;
  destination?: AlertDestination;
}

interface AlertState {
  /** The operator alerts that staff screens show until dismissed, oldest first. */
  alerts: Alert[];
}

export const useAlertStore = create<AlertState>(() => ({ alerts: [] }));

export function addAlert(alert: Alert): void {
  useAlertStore.setState(({ alerts }) => ({
    alerts: [...alerts.filter(({ text }) => text !== alert.text), alert],
  }));
}

export function dismissAlert(alert: Alert): void {
  useAlertStore.setState(({ alerts }) => ({ alerts: alerts.filter((other) => other !== alert) }));
}

export function clearAlerts(): void {
  useAlertStore.setState({ alerts: [] });
}
