import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import TextAlignEnd from 'lucide-react-native/icons/text-align-end';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { useState, type ReactElement } from 'react';
import { Column, ListPicker, Row, Segments } from '../../../../common/ui';
import { changeElement, type ElementOf } from '../../services/designEdits';
import { ELEMENT_LIMITS } from '../../services/limitsOf';
import { MeasureField } from '../MeasureField';
import { property, type Inspected } from './property';
import { Section } from './Section';
import { SwatchField } from './SwatchField';
import { WordingField } from './WordingField';

const ACROSS = [
  { value: 'left' as const, label: 'Left', icon: TextAlignStart },
  { value: 'centre' as const, label: 'Centre', icon: TextAlignCenter },
  { value: 'right' as const, label: 'Right', icon: TextAlignEnd },
];
const DOWN = [
  { value: 'top' as const, label: 'Top', icon: ArrowUpToLine },
  { value: 'middle' as const, label: 'Middle', icon: FoldVertical },
  { value: 'bottom' as const, label: 'Bottom', icon: ArrowDownToLine },
];

export function TextSections(inspected: Inspected<ElementOf<'text'>>): ReactElement {
  const { editor, element } = inspected;
  const { fonts, swatches } = editor.kit;
  // Typing 48 passes through 4, which must not leave the smallest size there.
  const [wantedMinSize, setWantedMinSize] = useState(element.minSize);
  const resize = (size: number): void => {
    const sizes = { size, minSize: Math.min(wantedMinSize, size) };
    editor.edit(changeElement(element, sizes), `${element.id} size`);
  };

  return (
    <>
      <Section>
        <WordingField
          editor={editor}
          label="Wording"
          hint="A line closes up when its fields are empty."
          multiline
          {...property(inspected, 'text')}
        />
        <SwatchField label="Colour" swatches={swatches} {...property(inspected, 'swatchId')} />
      </Section>
      <Section>
        <ListPicker
          label="Font"
          options={fonts.map(font => ({ value: font.id, label: font.name }))}
          isChosen={id => id === element.fontId}
          onChoose={property(inspected, 'fontId').onChange}
        />
        <Row gap="sm" align="flex-start">
          <MeasureField
            label="Size"
            unit="pt"
            {...ELEMENT_LIMITS.fontSize}
            value={element.size}
            onChange={resize}
          />
          <MeasureField
            label="Shrinks to"
            unit="pt"
            min={ELEMENT_LIMITS.fontSize.min}
            max={element.size}
            value={element.minSize}
            onChange={minSize => {
              setWantedMinSize(minSize);
              property(inspected, 'minSize').onChange(minSize);
            }}
          />
          <MeasureField
            label="Line height"
            unit="×"
            {...ELEMENT_LIMITS.lineHeight}
            {...property(inspected, 'lineHeight')}
          />
        </Row>
        <Row gap="sm">
          <Column grow>
            <Segments label="Alignment" options={ACROSS} {...property(inspected, 'align')} />
          </Column>
          <Column grow>
            <Segments
              label="Vertical alignment"
              options={DOWN}
              {...property(inspected, 'verticalAlign')}
            />
          </Column>
        </Row>
      </Section>
    </>
  );
}
