import type { ReactElement } from 'react';
import type { Order } from '../../../../domain/orders/order';
import type { PersonalisedLine } from '../../../../domain/orders/orderLine';
import { describeRun } from '../../../../domain/personalisation/dataRun';
import { describeValues } from '../../../../domain/personalisation/values';
import { dotted } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { Tap, Txt } from '../../../common/ui';
import { useOrderedArtwork } from '../hooks/useLineArtwork';
import { ProofThumbnail } from './ProofThumbnail';

interface Props {
  order: Pick<Order, 'id'>;
  line: PersonalisedLine;
}

/** A line's own artwork in small, which opens its proof. */
export function OrderLineProof({
  order,
  line,
  size = 48,
}: Props & { size?: number }): ReactElement {
  const { open } = useScreens();
  const artwork = useOrderedArtwork(order.id, line).data;
  return (
    <Tap
      aria-label={`Proof of ${line.itemName}`}
      onPress={() => open('Proof', { orderId: order.id, lineId: line.id })}
    >
      <ProofThumbnail artwork={artwork} values={line.personalisation} size={size} />
    </Tap>
  );
}

export function OrderLineWording({ order, line }: Props): ReactElement | null {
  const { run } = line.artwork;
  const fields = useOrderedArtwork(order.id, line).data?.inputs.template.fields ?? [];
  const words = run
    ? dotted(run.name, describeRun(run, line.qty))
    : describeValues(fields, line.personalisation);
  if (!words) return null;
  return (
    <Txt kind="small" ink="text" numberOfLines={2}>
      {words}
    </Txt>
  );
}
