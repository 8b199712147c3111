import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { EditorPage } from '../../../common/ui';
import { CampaignRow } from '../components/CampaignRow';
import { NewCampaignDialog } from '../components/NewCampaignDialog';
import { useCampaignList } from '../hooks/useCampaigns';

export function CampaignsScreen(): ReactElement {
  return (
    <EditorPage
      title="Campaigns"
      searchLabel="Search campaigns"
      addLabel="New campaign"
      useRows={useCampaignList}
      empty={{
        icon: Megaphone,
        title: 'No campaigns yet',
        advice: 'Choose stores and items, and send each store its own share in one order.',
      }}
      row={campaign => <CampaignRow campaign={campaign} />}
      editor={(_, close) => <NewCampaignDialog onClose={close} />}
    />
  );
}
