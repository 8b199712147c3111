import type { ReactElement } from 'react';
import type { RowReport } from '../../../../domain/spreadsheets/imports';
import { Column, List, Pill, Row, Txt } from '../../../common/ui';
import { corner, makeStyles, space } from '../../../theme';
import { OUTCOME_LOOKS } from './outcomeWords';

function ReportRow({ row }: { row: RowReport }): ReactElement {
  const styles = useStyles();
  return (
    <Row role="group" aria-label={`Row ${row.number}`} align="flex-start" style={styles.row}>
      <Column gap="xs" grow>
        <Row>
          <Txt kind="small">Row {row.number}</Txt>
          <Txt kind="strong" grow numberOfLines={2}>
            {row.label}
          </Txt>
          <Pill {...OUTCOME_LOOKS[row.outcome]} />
        </Row>
        {row.detail ? (
          <Txt kind="small" ink={row.outcome === 'refused' ? 'danger' : 'quiet'}>
            {row.detail}
          </Txt>
        ) : null}
        {row.postponed ? (
          <Txt kind="small" ink="caution">
            {row.postponed}
          </Txt>
        ) : null}
      </Column>
    </Row>
  );
}

/** Scrolls, header and all, and draws only the rows in view. */
export function RowReportList(props: { rows: RowReport[]; header?: ReactElement }): ReactElement {
  const styles = useStyles();
  return (
    <Column grow>
      <List
        data={props.rows}
        keyExtractor={row => String(row.number)}
        renderItem={({ item }) => <ReportRow row={item} />}
        ListHeaderComponent={props.header}
        ListHeaderComponentStyle={styles.header}
      />
    </Column>
  );
}

const useStyles = makeStyles(theme => ({
  header: { paddingBottom: space.md },
  row: {
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
}));
