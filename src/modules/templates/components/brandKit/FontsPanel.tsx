import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { acceptFontCall } from '../../../../../domain/templates/contracts';
import type { StoredBrandKit } from '../../../../../domain/templates/stored';
import { Column, IconButton, ListRow, Notice, Panel, Txt } from '../../../../common/ui';
import { useKitUpload } from '../../hooks/useKitUpload';
import { UploadButton } from '../UploadButton';
import { FontSpecimen } from './FontSpecimen';
import { RemovalDialog } from './RemovalDialog';

export function FontsPanel({ kit }: { kit: StoredBrandKit }): ReactElement {
  const [removing, setRemoving] = useState<{ id: string; name: string } | null>(null);
  const upload = useKitUpload('font', acceptFontCall, font => ({
    ...kit,
    fonts: [...kit.fonts, { ...font, id: font.fileId }],
  }));
  return (
    <Panel title="Fonts">
      <Column gap="none">
        {kit.fonts.map(font => (
          <ListRow
            key={font.id}
            title={font.name}
            before={<FontSpecimen font={font} kit={kit} />}
            after={
              <IconButton
                label={`Remove ${font.name}`}
                icon={Trash}
                onPress={() => setRemoving(font)}
              />
            }
          />
        ))}
      </Column>
      <Notice mood="danger" message={upload.problem} />
      <UploadButton label="Upload font" upload={upload} />
      <Txt kind="small">One TTF or OTF file for each style, licensed for embedding.</Txt>
      {removing && (
        <RemovalDialog
          name={removing.name}
          without={{ ...kit, fonts: kit.fonts.filter(({ id }) => id !== removing.id) }}
          onClose={() => setRemoving(null)}
        />
      )}
    </Panel>
  );
}
