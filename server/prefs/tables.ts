import type { UserPrefs } from '@watchlamp/contract/prefs';

export interface PrefsTables {
  userPrefs: UserPrefs;
}
