import { useState, type ReactElement } from 'react';
import { columnTargetsOf } from '../../../../domain/personalisation/columns';
import { startDataRunCall, type DataOutline } from '../../../../domain/personalisation/contracts';
import type { DataRun } from '../../../../domain/personalisation/dataRun';
import { declaredValues, type Personalisation } from '../../../../domain/personalisation/values';
import type { ColumnMatch } from '../../../../domain/spreadsheets/matchColumns';
import type { SheetSource } from '../../../../domain/spreadsheets/sheet';
import type { ArtworkSource } from '../../../../domain/templates/artworkSource';
import { countOf } from '../../../../domain/words';
import { useCall } from '../../../common/hooks/useCall';
import { FormDialog, Panel, Txt } from '../../../common/ui';
import { ColumnMatcher } from '../../spreadsheets/components/ColumnMatcher';
import { useArtworkForm } from '../hooks/useArtworkForm';
import { ArtworkFields } from './ArtworkFields';

/** Where a line's rows come from, and how they fill the template. */
export interface DataChoice extends DataOutline {
  sheet: SheetSource | null;
  match: ColumnMatch;
  shared: Personalisation;
}

interface Props {
  itemId: string;
  source: ArtworkSource;
  choice: DataChoice;
  prefilled: Personalisation;
  onMade: (run: DataRun, choice: DataChoice) => void;
  onClose: () => void;
}

export function MatchDialog(props: Props): ReactElement {
  const { itemId, source, choice, prefilled, onMade, onClose } = props;
  const { fields } = source.design;
  const [match, setMatch] = useState(choice.match);
  const form = useArtworkForm(source, choice.shared);
  const unmatched = fields.filter(({ key }) => !match.includes(key));
  const { send, pending, refusal } = useCall(startDataRunCall, {
    onDone: (run, sent) => onMade(run, { ...choice, match: sent.match, shared: sent.shared }),
  });

  const submit = (): void => {
    form.store.setState({ tried: true });
    const shared = declaredValues(unmatched, form.store.getState().values);
    const faulty = form.artwork.data?.layOut(shared).problems.map(({ fieldKey }) => fieldKey);
    if (unmatched.some(({ key }) => faulty?.includes(key))) return;
    send({ itemId, sheet: choice.sheet, match, shared });
  };
  const dirty = form.dirty || match !== choice.match;

  return (
    <FormDialog
      title="Match columns"
      width={640}
      submitLabel={`Check ${countOf(choice.rowCount, 'row')}`}
      form={{ submit, pending: pending || form.uploading, dirty, problem: refusal?.message }}
      onClose={onClose}
    >
      <Txt ink="quiet">Say which field each column of {choice.name} fills.</Txt>
      <ColumnMatcher
        columns={choice.columns}
        targets={columnTargetsOf(fields)}
        value={match}
        onChange={setMatch}
      />
      {unmatched.length > 0 && (
        <Panel inset title="The same on every row">
          <ArtworkFields form={form} fields={unmatched} prefilled={prefilled} />
        </Panel>
      )}
    </FormDialog>
  );
}
