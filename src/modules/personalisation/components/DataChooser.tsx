import Columns from 'lucide-react-native/icons/columns-3';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactElement } from 'react';
import { outlineDataCall } from '../../../../domain/personalisation/contracts';
import type { DataRun } from '../../../../domain/personalisation/dataRun';
import { declaredValues, type Personalisation } from '../../../../domain/personalisation/values';
import type { ArtworkSource } from '../../../../domain/templates/artworkSource';
import { callServer } from '../../../common/api/callServer';
import { useCall } from '../../../common/hooks/useCall';
import { Button, Column, Notice } from '../../../common/ui';
import { SpreadsheetPicker } from '../../spreadsheets/components/SpreadsheetPicker';
import { MatchDialog, type DataChoice } from './MatchDialog';

const DATASET_LABELS = {
  locations: 'Use your locations',
  users: 'Use the list of people',
  list: 'Use head office’s list',
};

interface Props {
  itemId: string;
  source: ArtworkSource;
  prefilled: Personalisation;
  hasRun: boolean;
  onRun: (run: DataRun) => void;
}

export function DataChooser({ itemId, source, prefilled, hasRun, onRun }: Props): ReactElement {
  const { sourceDataset, fields } = source.design;
  const [matching, setMatching] = useState<DataChoice | null>(null);
  const [used, setUsed] = useState<DataChoice | null>(null);
  // The orderer's own name and email belong on nobody else's row.
  const shared = declaredValues(
    fields.filter(field => field.prefill?.from !== 'user'),
    prefilled,
  );
  const dataset = useCall(outlineDataCall, {
    onDone: outline => setMatching({ ...outline, sheet: null, shared }),
  });
  const look = hasRun ? 'outline' : 'soft';

  return (
    <Column gap="sm">
      {used && (
        <Button
          label="Match columns again"
          icon={Columns}
          look={look}
          onPress={() => setMatching(used)}
        />
      )}
      {sourceDataset && (
        <Button
          label={DATASET_LABELS[sourceDataset.kind]}
          icon={Table}
          look={look}
          online
          pending={dataset.pending}
          onPress={() => dataset.send({ itemId, sheet: null })}
        />
      )}
      <Notice mood="danger" message={dataset.refusal?.message} />
      <SpreadsheetPicker
        label={hasRun ? 'Choose another spreadsheet' : 'Choose a spreadsheet'}
        look={look}
        read={async sheet =>
          setMatching({ ...(await callServer(outlineDataCall, { itemId, sheet })), sheet, shared })
        }
      />
      {matching && (
        <MatchDialog
          itemId={itemId}
          source={source}
          choice={matching}
          prefilled={shared}
          onClose={() => setMatching(null)}
          onMade={(run, choice) => {
            setMatching(null);
            setUsed(choice);
            onRun(run);
          }}
        />
      )}
    </Column>
  );
}
