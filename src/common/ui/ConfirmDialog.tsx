import type { ReactElement } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Row } from './layout';
import { Txt } from './Txt';

interface Answer {
  label: string;
  onPress: () => void;
}

interface Props {
  title: string;
  /** Closing the dialog gives this answer too. */
  keep: Answer;
  lose: Answer;
  children: string;
}

/** Asks before something on the device is lost. A step that the server takes is a `FormDialog`. */
export function ConfirmDialog({ title, keep, lose, children }: Props): ReactElement {
  const answers = (
    <Row>
      <Button {...keep} look="outline" grow />
      <Button {...lose} look="danger" grow />
    </Row>
  );
  return (
    <Dialog title={title} width={440} onClose={keep.onPress} footer={answers}>
      <Txt>{children}</Txt>
    </Dialog>
  );
}
