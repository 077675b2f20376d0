import type { Notifications, TimedNotification } from '@/contract/notifications';
import { create } from 'zustand';

interface Tray {
  blocked: boolean;
  coming: TimedNotification[];
  tap?(): void;
}

export const useTray = create<Tray>(() => ({ blocked: false, coming: [] }));

const areAllowed = async (): Promise<boolean> => !useTray.getState().blocked;

/** A browser cannot schedule notifications, so Developer tools lists them. */
export const browserNotifications: Notifications = {
  areAllowed,
  askToAllow: areAllowed,
  openSettings: async () => alert("Developer tools stands in for the phone's settings."),
  replaceAll: async (_, coming) => useTray.setState({ coming }),
  onTap(tap) {
    useTray.setState({ tap });
    return () => useTray.setState({ tap: undefined });
  },
};
