import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import type { Activity, FieldChange } from '../../../../domain/activity/activity';
import { countOf, dotted } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Column, Dialog, ListRow, Pill, Row, Rule, Txt } from '../../../common/ui';
import { useInstantWords } from '../../organisation/hooks/useInstantWords';

const CHANGES_IN_A_ROW = 3;
const BLANK = 'None';

function headingOf({ subject, title }: Activity): string {
  return dotted(subject.name, title);
}

export function AuditRow({
  entry,
  onPress,
}: {
  entry: Activity;
  onPress: () => void;
}): ReactElement {
  const when = useInstantWords();
  // A new record's fields are all changes, which would bury the edits around it.
  const changes = entry.type.endsWith('.created') ? [] : entry.changes;
  const more = changes.length - CHANGES_IN_A_ROW;
  return (
    <ListRow
      title={headingOf(entry)}
      subtitle={dotted(when(entry.at), `By ${entry.actorName}`, entry.detail)}
      after={
        <Row>
          <Pill label={upperFirst(lowerCase(entry.subject.kind))} />
        </Row>
      }
      onPress={onPress}
    >
      {changes.slice(0, CHANGES_IN_A_ROW).map(({ field, from, to }) => (
        <Txt key={field} kind="small" ink="text" numberOfLines={1}>
          {`${field}: ${from || BLANK} → ${to || BLANK}`}
        </Txt>
      ))}
      {more > 0 && <Txt kind="small">{countOf(more, 'more change')}</Txt>}
    </ListRow>
  );
}

function ChangeLine({ field, from, to }: FieldChange): ReactElement {
  return (
    <>
      <Rule />
      <Row role="row" align="flex-start">
        <Txt role="rowheader" kind="strong" grow>
          {field}
        </Txt>
        <Txt role="cell" ink="quiet" selectable grow>
          {from || BLANK}
        </Txt>
        <Txt role="cell" selectable grow>
          {to || BLANK}
        </Txt>
      </Row>
    </>
  );
}

export function AuditDialog({
  entry,
  onClose,
}: {
  entry: Activity;
  onClose: () => void;
}): ReactElement {
  const screens = useScreens();
  const when = useInstantWords();
  const { orderId, changes, detail } = entry;
  const openOrder = orderId !== null && (
    <Button
      label="Open order"
      look="soft"
      onPress={() => {
        onClose();
        screens.open('Order', { orderId });
      }}
    />
  );
  return (
    <Dialog title={headingOf(entry)} width={680} onClose={onClose} footer={openOrder}>
      <Txt ink="quiet">{dotted(when(entry.at), `By ${entry.actorName}`)}</Txt>
      {detail ? <Txt selectable>{detail}</Txt> : null}
      {changes.length > 0 && (
        <Column role="table" aria-label="Changes" gap="sm">
          <Row role="row">
            {['Field', 'From', 'To'].map(heading => (
              <Txt key={heading} role="columnheader" kind="label" ink="quiet" grow>
                {heading}
              </Txt>
            ))}
          </Row>
          {changes.map(change => (
            <ChangeLine key={change.field} {...change} />
          ))}
        </Column>
      )}
    </Dialog>
  );
}
