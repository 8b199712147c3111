import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOST_PRICE_BREAKS } from '../../../../../domain/catalog/contracts';
import { UNIT_PRICE_DECIMALS } from '../../../../../domain/money/amounts';
import { decimalsOf } from '../../../../../domain/money/currency';
import { useLayout } from '../../../../common/hooks/useLayout';
import {
  Button,
  Column,
  EvenGrid,
  IconButton,
  NumberField,
  Panel,
  Row,
  Txt,
} from '../../../../common/ui';
import { useMembership } from '../../../../stores/membership';
import { space } from '../../../../theme';
import { LABELS, type ItemSectionProps } from './itemForm';

export function ItemPricingPanel({ form }: ItemSectionProps): ReactElement {
  const { currency } = useMembership().organisation;
  const { narrow } = useLayout();
  const price = { decimals: UNIT_PRICE_DECIMALS, fewestDecimals: decimalsOf(currency) };
  const { value: breaks, onChange: setBreaks } = form.bind('priceBreaks');
  return (
    <Panel inset title="Price and quantity" gap="md">
      <EvenGrid columns={narrow ? 1 : 2} gap="ms">
        <NumberField
          label={LABELS.unitPrice}
          aside={currency}
          {...price}
          {...form.bind('unitPrice')}
        />
        <NumberField label={LABELS.minQty} {...form.bind('minQty')} />
        <NumberField label={LABELS.qtyStep} {...form.bind('qtyStep')} />
        <NumberField label={LABELS.maxQtyPerOrder} {...form.bind('maxQtyPerOrder')} />
      </EvenGrid>
      {breaks.length > 0 && (
        <Txt kind="small">Once an order reaches a price break, every unit gets its price.</Txt>
      )}
      {breaks.map((each, index) => (
        <Row key={index} role="group" aria-label={`Price break ${index + 1}`} align="flex-start">
          <Column grow>
            <NumberField label="From quantity" {...form.bind(`priceBreaks.${index}.fromQty`)} />
          </Column>
          <Column grow>
            <NumberField
              label="Price each"
              {...price}
              {...form.bind(`priceBreaks.${index}.unitPrice`)}
            />
          </Column>
          <View style={styles.underLabel}>
            <IconButton
              label={`Remove price break ${index + 1}`}
              icon={X}
              onPress={() => setBreaks(breaks.filter(other => other !== each))}
            />
          </View>
        </Row>
      ))}
      <Row>
        <Button
          label="Add price break"
          icon={Plus}
          look="soft"
          small
          disabled={breaks.length >= MOST_PRICE_BREAKS}
          onPress={() => setBreaks([...breaks, { fromQty: NaN, unitPrice: NaN }])}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ underLabel: { paddingTop: space.lg } });
