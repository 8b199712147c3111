import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Row, Txt } from '../../../../common/ui';
import { GUIDE_LINES } from '../sheetColours';

const KEYS = [
  ['Trim', GUIDE_LINES.trim],
  ['Safe margin', GUIDE_LINES.safe],
] as const;

export function Legend(): ReactElement {
  return (
    <Row aria-hidden gap="md">
      {KEYS.map(([name, line]) => (
        <Row key={name} gap="sm">
          <Svg width={23} height={2}>
            <Path d="M0 1h23" strokeWidth={2} {...line} />
          </Svg>
          <Txt kind="small">{name}</Txt>
        </Row>
      ))}
    </Row>
  );
}
