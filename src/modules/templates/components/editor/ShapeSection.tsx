import type { ReactElement } from 'react';
import { SHAPE_NAMES } from '../../../../../domain/templates/element';
import { optionsOf, Row, Segments } from '../../../../common/ui';
import type { ElementOf } from '../../services/designEdits';
import { ELEMENT_LIMITS } from '../../services/limitsOf';
import { MeasureField } from '../MeasureField';
import { property, type Inspected } from './property';
import { Section } from './Section';
import { SwatchField } from './SwatchField';

const SHAPES = optionsOf(SHAPE_NAMES);

export function ShapeSection(inspected: Inspected<ElementOf<'shape'>>): ReactElement {
  const { editor, element } = inspected;
  const { swatches } = editor.kit;
  const fill = property(inspected, 'swatchId');
  const { value: stroke, onChange: setStroke } = property(inspected, 'stroke');
  return (
    <Section>
      <Segments label="Shape" options={SHAPES} {...property(inspected, 'shape')} />
      <SwatchField label="Fill" swatches={swatches} {...fill} onClear={() => fill.onChange(null)} />
      <SwatchField
        label="Outline"
        swatches={swatches}
        value={stroke?.swatchId ?? null}
        onChange={swatchId => setStroke({ swatchId, width: stroke?.width ?? 1 })}
        onClear={() => setStroke(null)}
      />
      <Row align="flex-start">
        {element.shape === 'rectangle' && (
          <MeasureField
            label="Corner radius"
            unit={editor.design.trim.unit}
            min={0}
            max={ELEMENT_LIMITS.length.max}
            {...property(inspected, 'cornerRadius')}
          />
        )}
        {stroke && (
          <MeasureField
            label="Outline width"
            unit="pt"
            {...ELEMENT_LIMITS.length}
            value={stroke.width}
            onChange={width => setStroke({ ...stroke, width })}
          />
        )}
      </Row>
    </Section>
  );
}
