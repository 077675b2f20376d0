import { Platform } from 'react-native';

/**
 * `no-server` runs the preview as a release built without a server URL. `newer-database` reports a
 * schema version that is ahead of the app's migrations.
 */
type LaunchFlag = 'no-server' | 'newer-database';

/** Whether the preview's URL has `flag` as a query parameter. */
export function hasLaunchFlag(flag: LaunchFlag): boolean {
  return Platform.OS === 'web' && new URLSearchParams(location.search).has(flag);
}
