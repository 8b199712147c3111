import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import {
  ATTRIBUTE_TYPE_NAMES,
  type StoreAttribute,
} from '../../../../domain/locations/storeAttributes';
import { dotted } from '../../../../domain/words';
import { Button, Column, Dialog, ListRow, Loaded, Pill, StateMessage } from '../../../common/ui';
import { useStoreAttributes } from '../hooks/useLocations';
import { StoreAttributeEditor } from './StoreAttributeEditor';

const TITLE = 'Store attributes';

function StoreAttributesDialog({ onClose }: { onClose: () => void }): ReactElement {
  const [editing, setEditing] = useState<{ attribute: StoreAttribute | null } | null>(null);
  const add = (): void => setEditing({ attribute: null });
  const row = (attribute: StoreAttribute): ReactElement => (
    <ListRow
      key={attribute.id}
      title={attribute.name}
      subtitle={dotted(ATTRIBUTE_TYPE_NAMES[attribute.type], attribute.choices.join(', '))}
      after={!attribute.active && <Pill label="Archived" />}
      onPress={() => setEditing({ attribute })}
    />
  );
  return (
    <Dialog
      title={TITLE}
      width={560}
      onClose={onClose}
      footer={<Button label="Add attribute" icon={Plus} online onPress={add} />}
    >
      <Loaded from={useStoreAttributes()} skeleton={{ rows: 3, height: 56 }}>
        {attributes =>
          attributes.length > 0 ? (
            <Column gap="none">{attributes.map(row)}</Column>
          ) : (
            <StateMessage
              icon={SlidersHorizontal}
              title="No attributes yet"
              advice="Add what differs between stores, such as windows, format or language. Then fill it in for each location."
            />
          )
        }
      </Loaded>
      {editing && <StoreAttributeEditor {...editing} onClose={() => setEditing(null)} />}
    </Dialog>
  );
}

/** Opens the definitions that every store's profile is made of. */
export function StoreAttributesButton(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label={TITLE}
        icon={SlidersHorizontal}
        look="outline"
        small
        onPress={() => setOpen(true)}
      />
      {open && <StoreAttributesDialog onClose={() => setOpen(false)} />}
    </>
  );
}
