import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState, type ReactElement } from 'react';
import { fold } from '../../../../domain/records';
import type { ImportPreview } from '../../../../domain/spreadsheets/imports';
import { missingTargets, type ColumnMatch } from '../../../../domain/spreadsheets/matchColumns';
import { countOf } from '../../../../domain/words';
import { Button, Column, Dialog, Notice, Panel, Row, Txt } from '../../../common/ui';
import { makeStyles } from '../../../theme';
import { ColumnMatcher } from './ColumnMatcher';

interface Props {
  preview: ImportPreview;
  onChange: (match: ColumnMatch) => void;
}

function MatchDialog({ preview, onChange, onClose }: Props & { onClose: () => void }) {
  const [match, setMatch] = useState(preview.match);
  const apply = (): void => {
    onChange(match);
    onClose();
  };
  const incomplete = missingTargets(match, preview.targets).length > 0;
  return (
    <Dialog
      title="Match columns"
      width={760}
      onClose={onClose}
      footer={<Button label="Use this match" online disabled={incomplete} onPress={apply} />}
    >
      <Txt ink="quiet">Choose the field that each column of your file fills.</Txt>
      <ColumnMatcher {...preview} value={match} onChange={setMatch} />
    </Dialog>
  );
}

/** Says how the file's columns were read, and opens the way to correct that. */
export function ColumnsPanel({ preview, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { columns, targets, match } = preview;
  const missing = missingTargets(match, targets).map(({ label }) => label);
  const [matching, setMatching] = useState(missing.length > 0);
  const ignored = columns.flatMap(({ heading }, at) => (match[at] ? [] : heading));
  const used = columns.flatMap(({ heading }, at) => {
    const label = targets.find(({ key }) => key === match[at])?.label;
    if (!label) return [];
    return fold(label) === fold(heading) ? label : `${heading} → ${label}`;
  });

  return (
    <Panel>
      <Row wrap>
        <Column gap="xs" style={styles.words}>
          <Txt kind="strong">
            {used.length} of {countOf(columns.length, 'column')} matched
          </Txt>
          {used.length > 0 && <Txt kind="small">{used.join(', ')}</Txt>}
          {ignored.length > 0 && (
            <Txt kind="label" ink="caution">
              Ignored: {ignored.join(', ')}
            </Txt>
          )}
        </Column>
        <Button
          label="Match columns"
          icon={Columns3}
          look="soft"
          small
          onPress={() => setMatching(true)}
        />
      </Row>
      {missing.length > 0 && (
        <Notice
          mood="caution"
          message={`Match a column to ${missing.join(', ')} to see the rows`}
        />
      )}
      {matching && (
        <MatchDialog preview={preview} onChange={onChange} onClose={() => setMatching(false)} />
      )}
    </Panel>
  );
}

const useStyles = makeStyles(() => ({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 240 } }));
