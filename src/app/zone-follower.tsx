import { useEffect, useState } from 'react';
import { useOnReturn } from '../queries/device/app-state';
import { useServices } from '../queries/device/services-context';
import { useMayRestart } from '../ui/forms/unfinished-work';

/**
 * Starts the app afresh when it is opened in a new time zone, or meals would go to the wrong day and
 * period. What was begun before is finished first, with the date and time that it shows.
 */
export function ZoneFollower() {
  const { fixedZone } = useServices().clock;
  const [hasMoved, setHasMoved] = useState(false);
  const mayRestart = useMayRestart(hasMoved);

  useOnReturn(() => fixedZone && setHasMoved(fixedZone.isOutdated()));

  useEffect(() => {
    if (mayRestart) fixedZone?.restartApp();
  }, [mayRestart, fixedZone]);

  return null;
}
