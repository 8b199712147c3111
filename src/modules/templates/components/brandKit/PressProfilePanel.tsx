import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { acceptProfileCall } from '../../../../../domain/templates/contracts';
import type { StoredBrandKit } from '../../../../../domain/templates/stored';
import { IconButton, IconTile, ListRow, Notice, Panel } from '../../../../common/ui';
import { useKitUpload } from '../../hooks/useKitUpload';
import { UploadButton } from '../UploadButton';
import { RemovalDialog } from './RemovalDialog';

export function PressProfilePanel({ kit }: { kit: StoredBrandKit }): ReactElement {
  const [removing, setRemoving] = useState<string | null>(null);
  const upload = useKitUpload('iccProfile', acceptProfileCall, iccProfile => ({
    ...kit,
    iccProfile,
  }));
  const name = kit.iccProfile?.name;
  return (
    <Panel title="Printer's ICC profile">
      <ListRow
        title={name ?? 'General CMYK profile'}
        subtitle={
          name
            ? 'Print files name it as their output intent'
            : "Used until you upload your printer's own"
        }
        before={<IconTile icon={Printer} />}
        after={
          name !== undefined && (
            <IconButton label={`Remove ${name}`} icon={Trash} onPress={() => setRemoving(name)} />
          )
        }
      />
      <Notice mood="danger" message={upload.problem} />
      <UploadButton label={name ? 'Replace profile' : 'Upload profile'} upload={upload} />
      {removing !== null && (
        <RemovalDialog
          name={removing}
          without={{ ...kit, iccProfile: null }}
          onClose={() => setRemoving(null)}
        />
      )}
    </Panel>
  );
}
