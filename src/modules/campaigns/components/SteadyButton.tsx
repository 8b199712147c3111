import { memo, type ComponentProps, type ReactElement } from 'react';
import { Button } from '../../../common/ui';
import { useSteadyCallback } from '../hooks/useSteadyCallback';

const MemoisedButton = memo(Button);

/** A button is slow to draw, and those beside a rule need no redrawing as it is typed. */
export function SteadyButton(props: ComponentProps<typeof Button>): ReactElement {
  return <MemoisedButton {...props} onPress={useSteadyCallback(props.onPress)} />;
}
