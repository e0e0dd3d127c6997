import { Launcher } from 'chrome-launcher';

/** How tests and the benchmark start the installed browser. None is downloaded. */
export function chromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const executablePath = process.env.CHROMIUM_PATH ?? Launcher.getFirstInstallation();
  if (!executablePath) throw new Error('Install Chromium or Chrome, or set CHROMIUM_PATH to one.');
  return { executablePath, args: ['--disable-quic'] };
}
