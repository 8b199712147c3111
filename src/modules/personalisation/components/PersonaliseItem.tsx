import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { CartEntry } from '../../../../domain/cart/cartEntry';
import type { Item } from '../../../../domain/catalog/item';
import { columnTargetsOf } from '../../../../domain/personalisation/columns';
import type { DataRun } from '../../../../domain/personalisation/dataRun';
import type { OrderableTemplate } from '../../../../domain/personalisation/lineArtwork';
import {
  declaredValues,
  photoIdsIn,
  reasonsFor,
  type Personalisation,
} from '../../../../domain/personalisation/values';
import { DiscardDialog, optionsOf, Row, Rule, Segments, Txt } from '../../../common/ui';
import { useTheme } from '../../../theme';
import { AddToCart, type ChosenArtwork } from '../../catalog/components/AddToCart';
import { ItemFacts } from '../../catalog/components/ItemFacts';
import { ItemLayout } from '../../catalog/components/ItemLayout';
import { useLeaveGuard } from '../../../common/hooks/useLeaveGuard';
import { useArtworkForm, type ArtworkForm } from '../hooks/useArtworkForm';
import { useRunCheck, useRunRows } from '../hooks/useDataRun';
import { useOwnArtwork } from '../hooks/useLineArtwork';
import { ArtworkFields } from './ArtworkFields';
import { DataChooser } from './DataChooser';
import { ProofStage } from './ProofStage';
import { RunProof } from './RunProof';
import { RunReport } from './RunReport';
import { ShareProof } from './ShareProof';

const WAYS = optionsOf({ typed: 'Type it in', data: 'From data' });

function TypedProof({ form, action }: { form: ArtworkForm; action: ReactNode }): ReactElement {
  const { values, focusedKey } = useStore(form.store);
  return (
    <ProofStage artwork={form.artwork} values={values} focusedKey={focusedKey} action={action} />
  );
}

export interface PersonaliseProps {
  item: Item;
  /** The line of the cart that is being edited, if one is. */
  entry: CartEntry | undefined;
  onSaved: () => void;
}

interface Props extends PersonaliseProps {
  template: OrderableTemplate;
  prefilled: Personalisation;
}

export function PersonaliseItem({
  item,
  entry,
  template,
  prefilled,
  onSaved,
}: Props): ReactElement {
  const { source, sourceId } = template;
  const { fields } = source.design;
  const theme = useTheme();
  const savedRunId = entry?.dataRunId ?? null;
  const form = useArtworkForm(source, entry && !savedRunId ? entry.personalisation : prefilled);
  const [way, setWay] = useState<'typed' | 'data'>(savedRunId ? 'data' : 'typed');
  const [shown, setShown] = useState({ runId: savedRunId, row: 0 });
  const dataRunId = way === 'data' ? shown.runId : null;
  const check = useRunCheck(item.id, dataRunId, sourceId);
  const run = check.data?.run;
  const rows = useRunRows(run);
  const firstRow = rows.data?.[0]?.values ?? {};
  const runArtwork = useOwnArtwork(run && source, photoIdsIn(fields, [firstRow]));
  const showRow = (row: number): void => setShown({ ...shown, row });
  const takeRun = ({ id }: DataRun): void => setShown({ runId: id, row: 0 });

  // The guard must stand down, which takes a render, before the screen is left.
  const [saved, setSaved] = useState(false);
  const leaving = useLeaveGuard(!saved && (form.dirty || shown.runId !== savedRunId));
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) leave();
  }, [saved]);

  const valuesAt = (row: number): Personalisation =>
    declaredValues(fields, rows.data?.[row]?.values ?? form.store.getState().values);

  function chooseArtwork(): ChosenArtwork | string {
    if (way === 'data') {
      if (!dataRunId) return 'Choose the data first';
      if (!check.finished || !rows.data) return 'The rows have not all been checked';
      return check.failure ?? { personalisation: valuesAt(0), dataRunId };
    }
    form.store.setState({ tried: true });
    const personalisation = valuesAt(0);
    const layout = form.artwork.data?.layOut(personalisation);
    if (!layout) return 'The proof did not load';
    return reasonsFor(fields, layout.problems)[0] ?? { personalisation, dataRunId };
  }

  const waiting = dataRunId
    ? !(check.finished && rows.data) && !check.error && !rows.error
    : form.uploading || (!form.artwork.data && !form.artwork.error);
  const columns = columnTargetsOf(fields).map(({ label }) => label);
  const share = <ShareProof of={() => ({ itemId: item.id, values: valuesAt(shown.row) })} />;
  return (
    <ItemLayout
      artwork={
        run ? (
          <RunProof
            artwork={runArtwork}
            rows={rows}
            index={{ value: shown.row, onChange: showRow }}
            action={share}
          />
        ) : (
          <TypedProof form={form} action={share} />
        )
      }
      footer={
        <AddToCart
          key={run?.id ?? way}
          item={item}
          entry={entry}
          run={run}
          chooseArtwork={chooseArtwork}
          waiting={waiting}
          watchArtwork={form.store.subscribe}
          onSaved={() => setSaved(true)}
        />
      }
    >
      {fields.length > 0 && (
        <Txt kind="heading" role="heading" aria-level={2}>
          Personalise
        </Txt>
      )}
      {columns.length > 0 && (
        <Segments label="How to fill it in" options={WAYS} value={way} onChange={setWay} />
      )}
      {way === 'typed' ? (
        <ArtworkFields form={form} fields={fields} prefilled={prefilled} />
      ) : (
        <>
          {dataRunId ? (
            <RunReport check={check} onShowRow={showRow} onRun={takeRun} />
          ) : (
            <Txt ink="quiet">
              Each row of an Excel or CSV file gets its own artwork. Its columns can fill:{' '}
              {columns.join(', ')}.
            </Txt>
          )}
          <DataChooser
            itemId={item.id}
            source={source}
            prefilled={prefilled}
            hasRun={dataRunId !== null}
            onRun={takeRun}
          />
        </>
      )}
      <Row gap="sm">
        <Lock size={14} color={theme.quiet} />
        <Txt kind="small" grow>
          Logo, fonts and colours are locked
        </Txt>
      </Row>
      <Rule />
      <ItemFacts item={item} />
      {leaving && <DiscardDialog {...leaving} />}
    </ItemLayout>
  );
}
