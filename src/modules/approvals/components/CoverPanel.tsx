import Plane from 'lucide-react-native/icons/plane';
import { useState, type ReactElement } from 'react';
import { endDelegationCall } from '../../../../domain/approvals/delegation';
import { formatShortDay } from '../../../../domain/time/format';
import { useCall } from '../../../common/hooks/useCall';
import { announce, Button, Notice, Panel, Row, Txt } from '../../../common/ui';
import { useToday } from '../../../stores/membership';
import { useCovering, useMyDelegation } from '../hooks/useDelegations';
import { AwayDialog } from './AwayDialog';

/** Who covers for the user, and whom the user covers for. */
export function CoverPanel(): ReactElement {
  const today = useToday();
  const covering = useCovering();
  const saved = useMyDelegation().data;
  const mine = saved && saved.to >= today ? saved : null;
  const [editing, setEditing] = useState(false);
  const ending = useCall(endDelegationCall, { onDone: () => announce('Your cover has ended') });
  return (
    <Panel title="Time away">
      {covering.map(({ id, approverName, to }) => (
        <Txt key={id}>
          You cover for {approverName} until {formatShortDay(to, today)}.
        </Txt>
      ))}
      <Txt ink={mine ? 'text' : 'quiet'}>
        {mine
          ? `${mine.delegateName} covers for you from ${formatShortDay(mine.from, today)} to ${formatShortDay(mine.to, today)}.`
          : 'Name a delegate, so that orders do not wait for you.'}
      </Txt>
      <Notice mood="danger" message={ending.refusal?.message} />
      <Row gap="sm" wrap>
        <Button
          label={mine ? 'Change' : 'Name a delegate'}
          icon={Plane}
          look="soft"
          small
          online
          onPress={() => setEditing(true)}
        />
        {mine && (
          <Button
            label="End cover"
            look="outline"
            small
            online
            pending={ending.pending}
            onPress={() => ending.send({})}
          />
        )}
      </Row>
      {editing && <AwayDialog current={mine} onClose={() => setEditing(false)} />}
    </Panel>
  );
}
