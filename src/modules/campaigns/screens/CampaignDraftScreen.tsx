import { useEffect, useMemo, useState, type ReactElement } from 'react';
import type { Estate } from '../../../../domain/campaigns/allocate';
import type { Campaign } from '../../../../domain/campaigns/campaign';
import { useScreens } from '../../../common/hooks/useScreens';
import { announce, Loaded, Page, together } from '../../../common/ui';
import { useCatalogById } from '../../catalog/hooks/useCatalog';
import { useStoreAttributes } from '../../locations/hooks/useLocations';
import { CampaignEditor } from '../components/CampaignEditor';
import { useCampaignDraft } from '../hooks/useCampaignDraft';
import { useCampaign, useStores } from '../hooks/useCampaigns';

function OpenDraft(props: Estate & { campaign: Campaign }): ReactElement {
  const { campaign, stores, attributes, items } = props;
  const estate = useMemo(() => ({ stores, attributes, items }), [stores, attributes, items]);
  return <CampaignEditor draft={useCampaignDraft(campaign)} estate={estate} />;
}

/** Moves on once the draft is submitted or deleted, here or on another device. */
function useWayOn(campaign: Campaign | null | undefined): void {
  const screens = useScreens();
  const [existed, setExisted] = useState(false);
  if (campaign && !existed) setExisted(true);
  const orderId = campaign?.orderId;
  const deleted = existed && campaign === null;
  useEffect(() => {
    if (orderId) screens.open('CampaignOrder', { orderId });
    if (!deleted) return;
    announce('The draft was deleted');
    screens.open('Campaigns');
  }, [orderId, deleted, screens]);
}

export function CampaignDraftScreen({ campaignId }: { campaignId: string }): ReactElement {
  const live = useCampaign(campaignId);
  const campaign = live.data;
  const all = together({
    live,
    stores: useStores(),
    attributes: useStoreAttributes(),
    items: useCatalogById(),
  });
  useWayOn(live.isFetching ? undefined : campaign);

  if (all.data && campaign?.orderId === null) {
    return <OpenDraft key={campaignId} campaign={campaign} {...all.data} />;
  }
  return (
    <Page back title="Campaign">
      <Loaded
        from={{ ...all, data: campaign === null ? null : undefined }}
        skeleton={{ rows: 8, height: 60 }}
      >
        {() => null}
      </Loaded>
    </Page>
  );
}
