import type { ReactElement } from 'react';
import { deleteCampaignCall } from '../../../../domain/campaigns/contracts';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { FormDialog, Txt } from '../../../common/ui';

interface Props {
  campaignId: string;
  name: string;
  onClose: () => void;
}

export function DeleteCampaignDialog({ campaignId, name, onClose }: Props): ReactElement {
  const form = useCallForm(deleteCampaignCall, { campaignId }, onClose);
  return (
    <FormDialog
      title={`Delete ${name}?`}
      submitLabel="Delete draft"
      destructive
      width={440}
      form={form}
      onClose={onClose}
    >
      <Txt>Its stores, items and rules are lost. This cannot be undone.</Txt>
    </FormDialog>
  );
}
