import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { imposeLineCall } from '../../../../domain/fulfilment/contracts';
import type { Order } from '../../../../domain/orders/order';
import { isPersonalised, type PersonalisedLine } from '../../../../domain/orders/orderLine';
import {
  piecesPerSheet,
  PRESS_SHEET_NAMES,
  type PressSheet,
} from '../../../../domain/templates/pressSheets';
import { countOf, dotted } from '../../../../domain/words';
import { useCallEach } from '../../../common/hooks/useCallEach';
import { Button, Chips, Dialog, List, ListRow, Notice, Pill, Txt } from '../../../common/ui';
import { PrintFiles } from '../../personalisation/components/PrintFiles';

const LAYOUTS = [
  { value: null, label: 'One-up' },
  ...PRESS_SHEET_NAMES.map(name => ({ value: name, label: name })),
];

interface Run {
  id: string;
  order: Order;
  line: PersonalisedLine;
}

function Impose({ runs, sheet }: { runs: Run[]; sheet: PressSheet }): ReactElement {
  const tasks = runs
    .filter(({ line }) => piecesPerSheet(line.artwork.piece, sheet) > 0)
    .map(({ id, order, line }) => ({
      id,
      title: line.itemName,
      input: { orderId: order.id, lineId: line.id, sheet },
    }));
  const { run, pending, outcomes, unanswered } = useCallEach(imposeLineCall, tasks);
  const refusal = [...outcomes.values()].find(outcome => outcome.refusal)?.refusal;
  return (
    <>
      <Txt kind="small">
        Sheets have cut marks and backs aligned to fronts. A data run is in cut-and-stack order.
      </Txt>
      <Notice mood="danger" message={refusal?.message} />
      <Button
        label={`Impose on ${sheet}`}
        online
        pending={pending}
        disabled={unanswered === 0}
        onPress={run}
      />
    </>
  );
}

function RunRow({
  run: { order, line },
  sheet,
}: {
  run: Run;
  sheet: PressSheet | null;
}): ReactElement {
  const fit = sheet && piecesPerSheet(line.artwork.piece, sheet);
  return (
    <View>
      <ListRow
        title={line.itemName}
        subtitle={dotted(`Order ${order.number}`, countOf(line.qty, 'piece'))}
        after={
          fit !== null && (
            <Pill
              label={fit ? `${fit} on a sheet` : `Too large for ${sheet}`}
              mood={fit ? 'good' : 'caution'}
            />
          )
        }
      />
      <PrintFiles key={`${order.id}/${line.id}`} order={order} line={line} />
    </View>
  );
}

/** The print files of some orders, and the way to have them imposed. */
export function PressDialog({
  orders,
  onClose,
}: {
  orders: Order[];
  onClose: () => void;
}): ReactElement {
  const [sheet, setSheet] = useState<PressSheet | null>(null);
  const runs = orders.flatMap(order =>
    order.lines
      .filter(isPersonalised)
      .map((line, index) => ({ id: `${order.number}-${index}`, order, line })),
  );
  const footer = sheet ? (
    <Impose key={sheet} runs={runs} sheet={sheet} />
  ) : (
    <Txt kind="small">One-up files are made on approval. Choose a press sheet to impose them.</Txt>
  );
  return (
    <Dialog title="Print files" width={720} holdsList footer={footer} onClose={onClose}>
      <Chips label="Layout" scrolls options={LAYOUTS} value={sheet} onChange={setSheet} />
      <List
        data={runs}
        keyExtractor={run => run.id}
        renderItem={({ item }) => <RunRow run={item} sheet={sheet} />}
      />
    </Dialog>
  );
}
