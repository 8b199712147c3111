import { DEV_PORT, portsFrom } from '../../dev/addresses';
import { configuredPorts } from '../../dev/stack/settings';

/** A hundred above the dev ports, so that tests can run beside `npm run dev`. */
export const ports = portsFrom(configuredPorts(DEV_PORT).app + 100);
