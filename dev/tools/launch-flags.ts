import { Platform } from 'react-native';

/**
 * `no-server` and `no-store` run the preview as a release without a server URL or store billing.
 * `no-database` fails the first attempt to open the database. `newer-database` reports a schema
 * version that is ahead of the app's migrations.
 */
type LaunchFlag = 'no-server' | 'no-store' | 'no-database' | 'newer-database';

/** Whether the preview's URL has `flag` as a query parameter. */
export function hasLaunchFlag(flag: LaunchFlag): boolean {
  return Platform.OS === 'web' && new URLSearchParams(location.search).has(flag);
}
