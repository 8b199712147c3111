import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { Submittable } from '../hooks/useCallForm';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Dialog, type DialogProps } from './Dialog';
import { Row } from './layout';
import { Notice, OfflineNotice } from './Notice';

interface DiscardProps {
  onKeep: () => void;
  onDiscard: () => void;
}

export function DiscardDialog({ onKeep, onDiscard }: DiscardProps): ReactElement {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      keep={{ label: 'Keep editing', onPress: onKeep }}
      lose={{ label: 'Discard', onPress: onDiscard }}
    >
      What you typed has not been saved.
    </ConfirmDialog>
  );
}

interface Props extends Omit<DialogProps, 'footer'> {
  form: Submittable;
  submitLabel?: string;
  closeLabel?: string;
  destructive?: boolean;
}

/** An editor or a confirmation: its button is pinned, and leaving asks before losing edits. */
export function FormDialog(props: Props): ReactElement {
  const {
    form,
    submitLabel = 'Save',
    closeLabel = 'Cancel',
    destructive,
    children,
    ...dialog
  } = props;
  const [asking, setAsking] = useState(false);
  const leaving = useLeaveGuard(form.dirty && !form.pending);
  const submit = (): void => {
    // The keyboard could hide a field's error.
    Keyboard.dismiss();
    form.submit();
  };
  const close = (): void => {
    if (form.pending) return;
    if (form.dirty) setAsking(true);
    else dialog.onClose();
  };
  return (
    <Dialog
      {...dialog}
      onClose={close}
      footer={
        <>
          <Notice mood="danger" message={form.problem} />
          <OfflineNotice />
          <Row>
            <Button label={closeLabel} look="outline" onPress={close} />
            <Button
              label={submitLabel}
              look={destructive ? 'danger' : 'solid'}
              grow
              online
              pending={form.pending}
              onPress={submit}
            />
          </Row>
        </>
      }
    >
      {children}
      {asking && <DiscardDialog onKeep={() => setAsking(false)} onDiscard={dialog.onClose} />}
      {leaving && <DiscardDialog {...leaving} />}
    </Dialog>
  );
}
