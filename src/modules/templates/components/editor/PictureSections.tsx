import { useState, type ReactElement } from 'react';
import { formatCount } from '../../../../../domain/words';
import { Button, Txt } from '../../../../common/ui';
import { useDesignImage } from '../../hooks/useDesignImage';
import { changeElement, putField, type ElementOf } from '../../services/designEdits';
import { UploadButton } from '../UploadButton';
import { FieldDialog } from './FieldDialog';
import type { Inspected } from './property';
import { Section } from './Section';

export function LogoSection(): ReactElement {
  return (
    <Section>
      <Txt ink="quiet">
        The logo from Branding, shown whole inside this frame. A new logo takes its place in new
        orders.
      </Txt>
    </Section>
  );
}

export function ImageSection({ editor, element }: Inspected<ElementOf<'image'>>): ReactElement {
  const { design, images, edit } = editor;
  const { source } = element;
  const [editing, setEditing] = useState(false);
  const upload = useDesignImage(editor, ({ fileId }) =>
    edit(changeElement(element, { source: { kind: 'file', fileId } })),
  );

  if (source.kind === 'file') {
    const image = images.find(each => each.fileId === source.fileId);
    return (
      <Section>
        <Txt ink="quiet">
          {image && `${formatCount(image.width)} × ${formatCount(image.height)} pixels. `}
          It fills its frame, and is cropped around its centre.
        </Txt>
        <UploadButton label="Replace image" upload={upload} />
      </Section>
    );
  }

  const field = design.fields.find(each => each.key === source.key) ?? null;
  return (
    <Section>
      <Txt ink="quiet">
        Orderers add their own picture as “{field?.label}”, and position it in this frame.
      </Txt>
      <Button label="Edit field" look="soft" small onPress={() => setEditing(true)} />
      {editing && (
        <FieldDialog
          design={design}
          field={field}
          onSave={saved => edit(putField(saved))}
          onClose={() => setEditing(false)}
        />
      )}
    </Section>
  );
}
