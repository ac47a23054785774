import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** How Playwright starts the Chromium named by CHROMIUM_PATH, or else the one on PATH. */
export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program.');
  }

  return { executablePath, args: ['--disable-quic'] };
}

export const PHONE = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true };
