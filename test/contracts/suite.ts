import * as files from './files';
import * as photos from './photos';
import * as sqlite from './sqlite';
import * as system from './system';

/**
 * What each service promises, as `[title, check]`. A check gets a device, which plays the user and
 * has `run(work, argument)` to call `work` with its services. In a browser `work` is sent to the
 * page as text, so it can use nothing from around it.
 */
export const CONTRACTS = Object.entries({ ...sqlite, ...files, ...photos, ...system }).flatMap(
  ([service, promises]) =>
    Object.entries(promises).map(([promise, check]) => [`${service} ${promise}`, check]),
);
