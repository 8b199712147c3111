import type { ReactElement } from 'react';
import { copyOf, EVERY_STORE, type CampaignFields } from '../../../../domain/campaigns/campaign';
import { saveCampaignCall } from '../../../../domain/campaigns/contracts';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { useScreens } from '../../../common/hooks/useScreens';
import { FormDialog, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { DetailFields } from './plan/DetailFields';

const BLANK = { name: '', inStoreOn: null, note: '', stores: EVERY_STORE, lines: [] };

interface Props {
  /** The campaign to start from. */
  original?: CampaignFields;
  onClose: () => void;
}

export function NewCampaignDialog({ original, onClose }: Props): ReactElement {
  const screens = useScreens();
  const { departmentId } = useMembership().user;
  const fields = original ? copyOf(original) : { ...BLANK, departmentId };
  const form = useCallForm(saveCampaignCall, { ...fields, target: null }, ({ id }) => {
    onClose();
    screens.open('CampaignDraft', { campaignId: id });
  });
  return (
    <FormDialog
      title={original ? 'Copy campaign' : 'New campaign'}
      submitLabel="Create draft"
      form={form}
      onClose={onClose}
    >
      {original && (
        <Txt ink="quiet">
          The copy keeps the rules, wording and choices made by hand, and applies them to today’s
          stores and prices.
        </Txt>
      )}
      <DetailFields
        name={form.bind('name')}
        inStoreOn={form.bind('inStoreOn')}
        departmentId={form.bind('departmentId')}
      />
    </FormDialog>
  );
}
