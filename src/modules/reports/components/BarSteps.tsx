import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Row } from '../../../common/ui';

interface Props {
  index: number;
  count: number;
  onChoose: (index: number) => void;
  onOpen: () => void;
}

/** Stands under its chart, where it hides no bar and its arrows stay under the finger. */
export function BarSteps({ index, count, onChoose, onOpen }: Props): ReactElement {
  return (
    <Row gap="sm" style={styles.centred}>
      <IconButton
        label="Earlier"
        icon={ChevronLeft}
        look="outline"
        disabled={index === 0}
        onPress={() => onChoose(index - 1)}
      />
      <Button label="See orders" look="soft" small onPress={onOpen} />
      <IconButton
        label="Later"
        icon={ChevronRight}
        look="outline"
        disabled={index === count - 1}
        onPress={() => onChoose(index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ centred: { alignSelf: 'center' } });
