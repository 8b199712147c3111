import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import type { Swatch } from '../../../../../domain/templates/brandKit';
import type { StoredBrandKit } from '../../../../../domain/templates/stored';
import { formatInks } from '../../../../../domain/templates/swatchWords';
import { Button, Column, IconButton, ListRow, Panel, Row } from '../../../../common/ui';
import { newId } from '../../../../common/utils/newId';
import { SwatchDot } from '../SwatchDot';
import { RemovalDialog } from './RemovalDialog';
import { SwatchDialog } from './SwatchDialog';

export function SwatchesPanel({ kit }: { kit: StoredBrandKit }): ReactElement {
  const [editing, setEditing] = useState<Swatch | null>(null);
  const [removing, setRemoving] = useState<Swatch | null>(null);
  const add = (): void => setEditing({ id: newId(), name: '', cmyk: [0, 0, 0, 0], spot: null });
  return (
    <Panel title="Swatches">
      <Column gap="none">
        {kit.swatches.map(swatch => (
          <ListRow
            key={swatch.id}
            title={swatch.name}
            subtitle={formatInks(swatch)}
            before={<SwatchDot swatch={swatch} size={40} />}
            after={
              <Row gap="none">
                <IconButton
                  label={`Edit ${swatch.name}`}
                  icon={Pencil}
                  onPress={() => setEditing(swatch)}
                />
                <IconButton
                  label={`Remove ${swatch.name}`}
                  icon={Trash}
                  onPress={() => setRemoving(swatch)}
                />
              </Row>
            }
          />
        ))}
      </Column>
      <Button label="Add swatch" icon={Plus} look="soft" small online onPress={add} />
      {editing && <SwatchDialog kit={kit} swatch={editing} onClose={() => setEditing(null)} />}
      {removing && (
        <RemovalDialog
          name={removing.name}
          without={{ ...kit, swatches: kit.swatches.filter(({ id }) => id !== removing.id) }}
          onClose={() => setRemoving(null)}
        />
      )}
    </Panel>
  );
}
