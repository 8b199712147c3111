import AlignCenterHorizontal from 'lucide-react-native/icons/align-center-horizontal';
import AlignCenterVertical from 'lucide-react-native/icons/align-center-vertical';
import AlignEndHorizontal from 'lucide-react-native/icons/align-end-horizontal';
import AlignEndVertical from 'lucide-react-native/icons/align-end-vertical';
import AlignStartHorizontal from 'lucide-react-native/icons/align-start-horizontal';
import AlignStartVertical from 'lucide-react-native/icons/align-start-vertical';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TemplateElement } from '../../../../../domain/templates/element';
import { IconButton, Row } from '../../../../common/ui';
import { changeElement } from '../../services/designEdits';
import { ELEMENT_LIMITS } from '../../services/limitsOf';
import { MeasureField } from '../MeasureField';
import { property, type Inspected } from './property';
import { Section } from './Section';

const PLACES = [
  ['Move to the left margin', AlignStartVertical, 'x', 0],
  ['Centre across the page', AlignCenterVertical, 'x', 0.5],
  ['Move to the right margin', AlignEndVertical, 'x', 1],
  ['Move to the top margin', AlignStartHorizontal, 'y', 0],
  ['Centre down the page', AlignCenterHorizontal, 'y', 0.5],
  ['Move to the bottom margin', AlignEndHorizontal, 'y', 1],
] as const;

export function FrameSection(inspected: Inspected<TemplateElement>): ReactElement {
  const { editor, element } = inspected;
  const { trim, safeMargin } = editor.design;
  const position = { ...ELEMENT_LIMITS.position, unit: trim.unit };
  const length = { ...ELEMENT_LIMITS.length, unit: trim.unit };

  function place(axis: 'x' | 'y', share: number): void {
    const side = axis === 'x' ? 'width' : 'height';
    const spare = trim[side] - 2 * safeMargin - element[side];
    editor.edit(changeElement(element, { [axis]: safeMargin + spare * share }));
  }

  return (
    <Section title="Position and size">
      <Row align="flex-start">
        <MeasureField label="X" {...position} {...property(inspected, 'x')} />
        <MeasureField label="Y" {...position} {...property(inspected, 'y')} />
      </Row>
      <Row align="flex-start">
        <MeasureField label="Width" {...length} {...property(inspected, 'width')} />
        <MeasureField label="Height" {...length} {...property(inspected, 'height')} />
      </Row>
      <Row gap="none" style={styles.places}>
        {PLACES.map(([label, icon, axis, share]) => (
          <IconButton
            key={label}
            label={label}
            icon={icon}
            look="quiet"
            onPress={() => place(axis, share)}
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ places: { maxWidth: 360, justifyContent: 'space-between' } });
