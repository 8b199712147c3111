import { useMemo, useState, type ReactElement } from 'react';
import type { Estate, Store, StoreRow } from '../../../../../domain/campaigns/allocate';
import type { CampaignLine } from '../../../../../domain/campaigns/campaign';
import { attributeOf } from '../../../../../domain/campaigns/condition';
import { artworkValuesFor } from '../../../../../domain/campaigns/storeArtwork';
import type { Item } from '../../../../../domain/catalog/item';
import { locationLabel } from '../../../../../domain/locations/location';
import { formatAttributeValue } from '../../../../../domain/locations/storeAttributes';
import { formatCount } from '../../../../../domain/words';
import {
  Button,
  Column,
  Dialog,
  ListRow,
  Notice,
  Pill,
  Row,
  Thumbnail,
  Txt,
} from '../../../../common/ui';
import { LocationEditor } from '../../../locations/components/LocationEditor';
import { useLocation } from '../../../locations/hooks/useLocations';
import { ProofThumbnail } from '../../../personalisation/components/ProofThumbnail';
import { useSharedArtwork } from '../../hooks/useStoreArtwork';

function OwnProof(props: { item: Item; line: CampaignLine; store: Store }): ReactElement {
  const { item, line, store } = props;
  const artwork = useSharedArtwork(item, line.personalisation);
  const values = useMemo(
    () => artworkValuesFor(store, artwork?.inputs.template.fields ?? [], line.personalisation),
    [store, artwork, line.personalisation],
  );
  return <ProofThumbnail artwork={artwork} values={values} size={148} />;
}

interface Props {
  row: StoreRow;
  lines: CampaignLine[];
  estate: Estate;
  onLeaveOut: () => void;
  onClose: () => void;
}

/** One store's profile, parcel and proofs, with the two ways to settle a problem. */
export function StoreDialog({ row, lines, estate, onLeaveOut, onClose }: Props): ReactElement {
  const { store, shares, problems } = row;
  const location = useLocation(store.id).data;
  const [editing, setEditing] = useState(false);

  const profile = estate.attributes
    .filter(attribute => attribute.active)
    .map(({ id, name }) => {
      const value = formatAttributeValue(attributeOf(store.attributes, id));
      const label = `${name}: ${value || 'not filled in'}`;
      return <Pill key={id} label={label} mood={value ? 'neutral' : 'caution'} />;
    });
  const parcel = lines.map((line, at) => {
    const [item, share] = [estate.items.get(line.itemId), shares[at]];
    if (!share?.qty) return null;
    const roundedUp = share.qty > share.wanted && `Rounded up from ${formatCount(share.wanted)}`;
    return (
      <ListRow
        key={line.id}
        title={item?.name ?? line.itemName}
        subtitle={share.byHand ? 'Set by hand' : roundedUp || undefined}
        before={
          item?.templateId ? (
            <OwnProof item={item} line={line} store={store} />
          ) : (
            <Thumbnail url={item?.imageUrls[0]} size={44} />
          )
        }
        after={<Txt kind="strong">{formatCount(share.qty)}</Txt>}
      />
    );
  });

  return (
    <Dialog
      title={locationLabel(store)}
      onClose={onClose}
      footer={
        <Row>
          <Button label="Leave out" look="outline" grow onPress={onLeaveOut} />
          <Button
            label="Edit store"
            grow
            online
            disabled={!location}
            onPress={() => setEditing(true)}
          />
        </Row>
      }
    >
      <Txt kind="small">{store.addressLines.join(', ')}</Txt>
      {profile.length > 0 && (
        <Row wrap gap="sm">
          {profile}
        </Row>
      )}
      <Notice mood="danger" message={problems.join('. ')} />
      <Column gap="none">{parcel}</Column>
      {editing && location && (
        <LocationEditor location={location} onClose={() => setEditing(false)} />
      )}
    </Dialog>
  );
}
