type PermissionCall = () => Promise<{ granted: boolean }>;

/**
 * Tells whether a permission is granted, and asks only if it is not yet. Expo passes every request on
 * to Android, which can pause the app even with nothing to ask, and so flash the lock's cover.
 */
export const obtainPermission = async (check: PermissionCall, ask: PermissionCall) =>
  (await check()).granted || (await ask()).granted;
