import { useState, type ReactElement } from 'react';
import type { Order } from '../../../../domain/orders/order';
import { isPersonalised, type PersonalisedLine } from '../../../../domain/orders/orderLine';
import { describeRun } from '../../../../domain/personalisation/dataRun';
import { valueOf } from '../../../../domain/personalisation/values';
import { wordedFields } from '../../../../domain/templates/field';
import { formatTrim } from '../../../../domain/templates/trimWords';
import { countOf, dotted } from '../../../../domain/words';
import { Fact, Loaded, Page, Rule, Txt } from '../../../common/ui';
import { ITEM_SKELETON, ItemLayout } from '../../catalog/components/ItemLayout';
import { useOrder } from '../../orders/hooks/useOrders';
import { ProofStage } from '../components/ProofStage';
import { RunProof } from '../components/RunProof';
import { ShareProof } from '../components/ShareProof';
import { useRunRows } from '../hooks/useDataRun';
import { useOrderedArtwork } from '../hooks/useLineArtwork';

function OrderedProof({ order, line }: { order: Order; line: PersonalisedLine }): ReactElement {
  const { run, templateVersion } = line.artwork;
  const artwork = useOrderedArtwork(order.id, line);
  const rows = useRunRows(run, order.id);
  const [row, setRow] = useState(0);
  const { label = 'As ordered', values = line.personalisation } = rows.data?.[row] ?? {};
  const design = artwork.data?.inputs.template;
  const share = <ShareProof of={() => ({ orderId: order.id, lineId: line.id, row })} />;

  return (
    <ItemLayout
      artwork={
        run ? (
          <RunProof
            artwork={artwork}
            rows={rows}
            index={{ value: row, onChange: setRow }}
            action={share}
          />
        ) : (
          <ProofStage artwork={artwork} values={values} action={share} />
        )
      }
      footer={<Txt kind="small">Later changes to the design or the brand do not alter this.</Txt>}
    >
      <Txt kind="heading" role="heading" aria-level={2}>
        {label}
      </Txt>
      {wordedFields(design?.fields ?? []).map(field => (
        <Fact key={field.key} label={field.label} value={valueOf(values, field.key)} />
      ))}
      <Rule />
      <Fact
        label="Quantity"
        value={dotted(countOf(line.qty, 'piece'), run && describeRun(run, line.qty), run?.name)}
      />
      {design && (
        <Fact
          label="Design"
          value={dotted(design.name, `version ${templateVersion}`, formatTrim(design.trim))}
        />
      )}
    </ItemLayout>
  );
}

export function ProofScreen({ orderId, lineId }: ScreenParams['Proof']): ReactElement {
  const { data: order, error, refetch } = useOrder(orderId);
  const line = order?.lines.filter(isPersonalised).find(({ id }) => id === lineId);
  const data = order && (line ? { order, line } : null);
  return (
    <Page
      back
      title={line?.itemName ?? 'Proof'}
      subtitle={order ? dotted('Proof', `Order ${order.number}`, order.userName) : undefined}
    >
      <Loaded from={{ data, error, refetch }} skeleton={ITEM_SKELETON}>
        {ordered => <OrderedProof key={lineId} {...ordered} />}
      </Loaded>
    </Page>
  );
}
