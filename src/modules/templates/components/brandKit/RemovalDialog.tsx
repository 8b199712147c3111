import type { ReactElement } from 'react';
import { saveBrandKitCall } from '../../../../../domain/templates/contracts';
import type { StoredBrandKit } from '../../../../../domain/templates/stored';
import { useCallForm } from '../../../../common/hooks/useCallForm';
import { announce, FormDialog, Txt } from '../../../../common/ui';

interface Props {
  name: string;
  /** The kit as it will be afterwards. */
  without: StoredBrandKit;
  onClose: () => void;
}

export function RemovalDialog({ name, without, onClose }: Props): ReactElement {
  const form = useCallForm(saveBrandKitCall, without, () => {
    announce(`${name} removed`);
    onClose();
  });
  return (
    <FormDialog
      title={`Remove ${name}?`}
      submitLabel="Remove"
      destructive
      width={440}
      form={form}
      onClose={onClose}
    >
      <Txt>It leaves the brand kit. Orders already placed keep their artwork.</Txt>
    </FormDialog>
  );
}
