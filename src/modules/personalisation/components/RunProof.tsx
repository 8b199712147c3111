import clamp from 'lodash/clamp';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { DataRow } from '../../../../domain/personalisation/dataRun';
import { formatCount } from '../../../../domain/words';
import type { Bound } from '../../../common/hooks/useFields';
import { IconButton, Row, together, Txt, type Loadable } from '../../../common/ui';
import { corner, inputText, makeStyles, SMALLEST_TARGET } from '../../../theme';
import type { Artwork } from '../../templates/hooks/useArtwork';
import { ProofStage } from './ProofStage';

function RowPager({ count, value, onChange }: Bound<number> & { count: number }): ReactElement {
  const styles = useStyles();
  const [typed, setTyped] = useState<string | null>(null);
  const turnTo = (index: number, text: string | null = null): void => {
    setTyped(text);
    if (Number.isInteger(index)) onChange(clamp(index, 0, count - 1));
  };
  return (
    <Row gap="none" style={styles.pager}>
      <IconButton
        label="Previous proof"
        icon={ChevronLeft}
        disabled={value === 0}
        onPress={() => turnTo(value - 1)}
      />
      <TextInput
        aria-label="Proof number"
        inputMode="numeric"
        selectTextOnFocus
        value={typed ?? String(value + 1)}
        onChangeText={text => turnTo(parseInt(text, 10) - 1, text)}
        onBlur={() => setTyped(null)}
        style={[styles.number, { width: Math.max(SMALLEST_TARGET, String(count).length * 11) }]}
      />
      <Txt kind="small">of {formatCount(count)}</Txt>
      <IconButton
        label="Next proof"
        icon={ChevronRight}
        disabled={value >= count - 1}
        onPress={() => turnTo(value + 1)}
      />
    </Row>
  );
}

interface Props {
  artwork: Loadable<Artwork>;
  rows: Loadable<DataRow[]>;
  /** Which row is shown. */
  index: Bound<number>;
  action: ReactNode;
}

/** The proofs of a line made from data, a row at a time. */
export function RunProof({ artwork, rows, index, action }: Props): ReactElement {
  const both = together({ artwork, rows });
  const row = rows.data?.[index.value];
  return (
    <ProofStage
      artwork={{ ...both, data: both.data?.artwork }}
      values={row?.values ?? {}}
      fault={row?.fault}
      caption={row?.label}
      action={action}
      pager={rows.data && <RowPager count={rows.data.length} {...index} />}
    />
  );
}

const useStyles = makeStyles(theme => ({
  pager: { borderRadius: corner.pill, backgroundColor: theme.card },
  number: {
    ...inputText,
    height: SMALLEST_TARGET,
    padding: 0,
    fontWeight: '600',
    textAlign: 'center',
    color: theme.text,
  },
}));
