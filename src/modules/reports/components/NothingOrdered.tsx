import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { StateMessage } from '../../../common/ui';

export function NothingOrdered(): ReactElement {
  return (
    <StateMessage
      icon={ChartColumn}
      title="No orders in these dates"
      advice="Orders count here as soon as they are approved. Try a longer range."
    />
  );
}
