export type SettingsPage = 'all' | 'app' | 'sim' | 'flight_mode' | 'sound' | 'speech';

export interface SystemSettings {
  /** Opens the nearest page that the system has. iOS only has the app's own. */
  open(page: SettingsPage): Promise<void>;
}

export interface HomeScreen {
  /** Whether the Home button leads to this app now. */
  isChosen(): boolean;
  /** Offers the app as a home screen, and opens the system's page for choosing one. */
  offer(): Promise<void>;
  /** Gives the Home button back to the phone's ordinary home screen. */
  withdraw(): Promise<void>;
}
