import { withLocalStack } from '../../dev/stack/localStack';
import { ports, usesDevStack } from './ports';

export function withTestStack<T>(app: 'built' | 'none', use: () => Promise<T>) {
  return usesDevStack ? use() : withLocalStack({ ports, app }, use);
}
