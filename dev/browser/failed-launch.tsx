import { useEffect } from 'react';
import { failureKindOf, messageOf } from '../../src/core/failures/failure';
import { resolveLanguage } from '../../src/core/text/language';
import { translations } from '../../src/i18n/translations';
import { pageWindow } from './app-window';

/** For a failure of the stand-ins themselves, before there is an app to show it. */
export function FailedLaunch({ error }: { error: unknown }) {
  const t = translations[resolveLanguage('device', navigator.languages)];
  const kind = failureKindOf(error);
  useEffect(() => pageWindow.hideSplash(), []);

  return (
    <p role="alert">
      {kind ? t.failures.causes[kind] : messageOf(error)}
      <button onClick={() => location.reload()}>{t.common.retry}</button>
    </p>
  );
}
