import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import {
  campaignFieldsSchema,
  type CampaignFields,
} from '../../../../../domain/campaigns/campaign';
import type { Bound } from '../../../../common/hooks/useFields';
import { Button, Row, TextField } from '../../../../common/ui';
import type { CampaignDraft } from '../../hooks/useCampaignDraft';
import { DeleteCampaignDialog } from '../DeleteCampaignDialog';
import { NewCampaignDialog } from '../NewCampaignDialog';
import { DetailFields } from './DetailFields';

export function DetailsSection({ draft }: { draft: CampaignDraft }): ReactElement {
  const { id, fields, change } = draft;
  const [open, setOpen] = useState<'copy' | 'delete' | null>(null);
  const close = (): void => setOpen(null);
  const bind = <Name extends keyof CampaignFields>(name: Name): Bound<CampaignFields[Name]> => ({
    value: fields[name],
    error: campaignFieldsSchema.shape[name].safeParse(fields[name]).error?.issues[0]?.message,
    onChange: value => change({ [name]: value }),
  });
  return (
    <>
      <DetailFields
        name={bind('name')}
        inStoreOn={bind('inStoreOn')}
        departmentId={bind('departmentId')}
      />
      <TextField
        label="Note"
        aside="Optional"
        hint="Shown on the order."
        multiline
        {...bind('note')}
      />
      <Row gap="sm">
        <Button
          label="Copy"
          icon={Copy}
          look="quiet"
          small
          grow
          online
          onPress={() => setOpen('copy')}
        />
        <Button
          label="Delete"
          icon={Trash}
          look="quiet"
          small
          grow
          online
          onPress={() => setOpen('delete')}
        />
      </Row>
      {open === 'copy' && <NewCampaignDialog original={fields} onClose={close} />}
      {open === 'delete' && (
        <DeleteCampaignDialog campaignId={id} name={fields.name} onClose={close} />
      )}
    </>
  );
}
