import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { readSlipNumber } from '../../../../domain/fulfilment/slipNumber';
import type { Bound } from '../../../common/hooks/useFields';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Row, SearchBox } from '../../../common/ui';

/** A barcode scanner is a keyboard: it types the slip's number here and presses Enter. */
export function SlipSearch({ value, onChange }: Bound<string>): ReactElement {
  const screens = useScreens();
  const inFront = useIsFocused();
  // Elsewhere, taking the focus would cover the queue with a keyboard.
  const awaitsScan = useLayout().wide && Platform.OS === 'web' && inFront;
  const isSlip = readSlipNumber(value) !== null;
  const open = (): void => {
    if (!isSlip) return;
    screens.open('Slip', { slip: value.trim() });
    onChange('');
  };
  return (
    <Row gap="sm">
      <SearchBox
        key={String(inFront)}
        label="Search, or scan a slip"
        autoFocus={awaitsScan}
        value={value}
        onChange={onChange}
        onEnter={open}
        frameStyle={styles.box}
      />
      {isSlip && <Button label="Open order" small onPress={open} />}
    </Row>
  );
}

const styles = StyleSheet.create({ box: { flex: 1 } });
