export interface TimedNotification {
  at: number;
  title: string;
  body: string;
}

/** Local notifications. `topic` is the name under which Android's settings list them. */
export interface Notifications {
  /** Never prompts. */
  areAllowed(): Promise<boolean>;
  askToAllow(topic: string): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Withdraws every notification that is still to come, and schedules these. */
  replaceAll(topic: string, coming: TimedNotification[]): Promise<void>;
  /** Also hears of the tap that started the app. Returns a function that stops listening. */
  onTap(listener: () => void): () => void;
}
