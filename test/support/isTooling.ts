import path from 'node:path';
import { ROOT } from '../../dev/stack/settings';

/** Whether a file is one that no production bundle may hold. */
export const isTooling = (file: string) =>
  /^(dev|test|bench)[/\\]/.test(path.relative(ROOT, path.resolve(ROOT, file)));
