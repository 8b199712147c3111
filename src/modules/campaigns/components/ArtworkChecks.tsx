import { useMemo, type ReactNode } from 'react';
import { chooseStores, type Estate } from '../../../../domain/campaigns/allocate';
import type { CampaignFields } from '../../../../domain/campaigns/campaign';
import { useSettled } from '../../../common/hooks/useSettled';
import { useStorePreflight, type StorePreflightOptions } from '../hooks/useStoreArtwork';

const PAUSE_MS = 500;

function LineCheck(options: StorePreflightOptions): null {
  useStorePreflight(options);
  return null;
}

interface Props extends Pick<StorePreflightOptions, 'onFound'> {
  fields: CampaignFields;
  estate: Estate;
}

/** Shows nothing. Each templated line needs hooks of its own to load and check its artwork. */
export function ArtworkChecks({ fields, estate, onFound }: Props): ReactNode {
  const stores = useMemo(
    () => chooseStores(fields.stores, estate.stores).map(({ store }) => store),
    [fields.stores, estate.stores],
  );
  // The first layout with a font cannot be sliced, so it waits for a pause in the work.
  const editing = useSettled(fields, PAUSE_MS) !== fields;
  return fields.lines.map(({ id, itemId, personalisation }) => {
    const item = estate.items.get(itemId);
    return item?.templateId ? (
      <LineCheck
        key={id}
        lineId={id}
        item={item}
        shared={personalisation}
        stores={stores}
        paused={editing}
        onFound={onFound}
      />
    ) : null;
  });
}
