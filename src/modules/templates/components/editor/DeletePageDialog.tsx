import type { ReactElement } from 'react';
import { Button, Dialog, Row, Txt } from '../../../../common/ui';

interface Props {
  name: string;
  onDelete: () => void;
  onClose: () => void;
}

export function DeletePageDialog({ name, onDelete, onClose }: Props): ReactElement {
  return (
    <Dialog
      title={`Delete ${name}?`}
      width={420}
      onClose={onClose}
      footer={
        <Row>
          <Button label="Keep it" look="outline" grow onPress={onClose} />
          <Button label="Delete" look="danger" grow onPress={onDelete} />
        </Row>
      }
    >
      <Txt>Everything on this page goes with it, even what is locked.</Txt>
    </Dialog>
  );
}
