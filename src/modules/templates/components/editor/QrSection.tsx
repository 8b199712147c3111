import { useState, type ReactElement } from 'react';
import { optionsOf, Segments } from '../../../../common/ui';
import { changeElement, type ElementOf } from '../../services/designEdits';
import { BLANK_QR_CONTENT } from '../../services/newElements';
import { property, type Inspected } from './property';
import { Section } from './Section';
import { SwatchField } from './SwatchField';
import { WordingField } from './WordingField';

const KINDS = optionsOf({ link: 'Link', contact: 'Contact card' });
const CONTACT_PARTS = optionsOf({
  name: 'Name',
  organisation: 'Company',
  title: 'Job title',
  phone: 'Phone',
  email: 'Email',
  url: 'Website',
});

export function QrSection(inspected: Inspected<ElementOf<'qr'>>): ReactElement {
  const { editor, element } = inspected;
  const { value: content, onChange } = property(inspected, 'content');
  const [focusedPart, setFocusedPart] = useState('name');
  return (
    <Section>
      <Segments
        label="QR code holds"
        options={KINDS}
        value={content.kind}
        onChange={kind => {
          if (kind === content.kind) return;
          editor.edit(changeElement(element, { content: BLANK_QR_CONTENT[kind] }));
        }}
      />
      {content.kind === 'link' ? (
        <WordingField
          editor={editor}
          label="Address"
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          value={content.url}
          onChange={url => onChange({ ...content, url })}
        />
      ) : (
        CONTACT_PARTS.map(({ value: part, label }) => (
          <WordingField
            key={part}
            editor={editor}
            label={label}
            plain={part !== focusedPart}
            onFocusChange={focused => focused && setFocusedPart(part)}
            value={content[part]}
            onChange={wording => onChange({ ...content, [part]: wording })}
          />
        ))
      )}
      <SwatchField
        label="Colour"
        swatches={editor.kit.swatches}
        {...property(inspected, 'swatchId')}
      />
    </Section>
  );
}
