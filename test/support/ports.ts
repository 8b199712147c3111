import { DEV_PORT, portsFrom } from '../../dev/addresses';
import { configuredPorts } from '../../dev/stack/settings';

/** With USE_DEV_STACK set, tests run against the `npm run dev` that is already up. */
export const usesDevStack = Boolean(process.env.USE_DEV_STACK);

/** Otherwise their own stack is a hundred above the dev ports, so both can run at once. */
export const ports = portsFrom(configuredPorts(DEV_PORT).app + (usesDevStack ? 0 : 100));
