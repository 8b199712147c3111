import { findOnPath } from '../../dev/stack/prerequisites';
import { SetupProblem } from '../../dev/stack/settings';

export const LANDSCAPE = { width: 1180, height: 820 };
export const PORTRAIT = { width: 820, height: 1180 };
export const PHONE = { width: 390, height: 844 };

export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findOnPath('chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath) {
    throw new SetupProblem('Chromium is missing. Put it on PATH, or name it in CHROMIUM_PATH.');
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
