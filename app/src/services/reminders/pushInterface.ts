export interface Message {
  id: string;
  title: string;
  body: string;
}

/** The app's own interface to notifications. It names no push vendor. */
export interface Push {
  /** False where nothing can be shown while the app is closed. */
  canSchedule: boolean;
  isAllowed(): Promise<boolean>;
  /** Asks the user, if the system still lets the app ask. */
  ask(): Promise<boolean>;
  /** Gives this device's token. */
  register(): Promise<string>;
  show(message: Message): Promise<void>;
  /** Replaces what is scheduled under the same id. */
  schedule(message: Message, at: number): Promise<void>;
  unschedule(id: string): Promise<void>;
  /** Removes all that is scheduled or showing. */
  clear(): Promise<void>;
}
