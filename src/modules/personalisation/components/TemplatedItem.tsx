import type { ReactElement } from 'react';
import { prefilledValues } from '../../../../domain/templates/prefill';
import { useOnline } from '../../../common/api/connection';
import { useElapsed } from '../../../common/hooks/useElapsed';
import { COPY_READ_MS } from '../../../common/offline/queryCopy';
import { Loaded, Skeleton } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { ITEM_SKELETON } from '../../catalog/components/ItemLayout';
import { useLocation } from '../../locations/hooks/useLocations';
import { useItemTemplate } from '../hooks/useLineArtwork';
import { PersonaliseItem, type PersonaliseProps } from './PersonaliseItem';

/** Waits for the template, and for the location that it may be prefilled from. */
export function TemplatedItem(props: PersonaliseProps): ReactElement {
  const { user } = useMembership();
  const template = useItemTemplate(props.item);
  const { data: location, isLoading } = useLocation(user.locationId);
  const online = useOnline();
  const copyWasRead = useElapsed(COPY_READ_MS);
  if (isLoading && (online || !copyWasRead)) return <Skeleton {...ITEM_SKELETON} />;
  return (
    <Loaded from={template} skeleton={ITEM_SKELETON}>
      {loaded => (
        <PersonaliseItem
          {...props}
          template={loaded}
          prefilled={prefilledValues(loaded.source.design.fields, { user, location })}
        />
      )}
    </Loaded>
  );
}
