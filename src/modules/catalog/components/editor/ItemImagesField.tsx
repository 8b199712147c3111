import without from 'lodash/without';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { MOST_ITEM_IMAGES } from '../../../../../domain/catalog/contracts';
import { IMAGE_FORMATS_IN_WORDS } from '../../../../../domain/files/images';
import type { Bound } from '../../../../common/hooks/useFields';
import { Column, Field, IconButton, Row, Thumbnail } from '../../../../common/ui';
import { SMALLEST_TARGET } from '../../../../theme';
import { AddImageButton } from '../AddImageButton';

interface Props extends Bound<string[]> {
  label: string;
  onBusyChange: (busy: boolean) => void;
}

export function ItemImagesField({ value, onChange, onBusyChange, ...field }: Props): ReactElement {
  return (
    <Field
      {...field}
      aside={`${value.length} / ${MOST_ITEM_IMAGES}`}
      hint={`${IMAGE_FORMATS_IN_WORDS}. The first is shown on the item’s card.`}
    >
      <Row wrap>
        {value.map((url, index) => (
          <Column key={url} gap="none">
            <Thumbnail url={url} size={2 * SMALLEST_TARGET} />
            <Row gap="none">
              <IconButton
                label={`Put image ${index + 1} first`}
                icon={ArrowLeftToLine}
                disabled={index === 0}
                onPress={() => onChange([url, ...without(value, url)])}
              />
              <IconButton
                label={`Remove image ${index + 1}`}
                icon={X}
                onPress={() => onChange(without(value, url))}
              />
            </Row>
          </Column>
        ))}
      </Row>
      <AddImageButton
        use="item"
        most={MOST_ITEM_IMAGES - value.length}
        onAdded={url => onChange([...value, url])}
        onBusyChange={onBusyChange}
      />
    </Field>
  );
}
