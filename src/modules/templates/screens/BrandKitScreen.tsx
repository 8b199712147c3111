import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Page, Row } from '../../../common/ui';
import { FontsPanel } from '../components/brandKit/FontsPanel';
import { PhoneFormatPanel } from '../components/brandKit/PhoneFormatPanel';
import { PressProfilePanel } from '../components/brandKit/PressProfilePanel';
import { SwatchesPanel } from '../components/brandKit/SwatchesPanel';
import { WithBrandKit } from '../components/WithBrandKit';

export function BrandKitScreen(): ReactElement {
  return (
    <Page back scrolls title="Brand kit" subtitle="Changes apply to every template, for new orders">
      <WithBrandKit skeleton={{ rows: 2, columns: 2, height: 280 }}>
        {kit => (
          <Row wrap gap="md" align="flex-start">
            <Column style={styles.column}>
              <SwatchesPanel kit={kit} />
              <PressProfilePanel kit={kit} />
            </Column>
            <Column style={styles.column}>
              <FontsPanel kit={kit} />
              <PhoneFormatPanel kit={kit} />
            </Column>
          </Row>
        )}
      </WithBrandKit>
    </Page>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1, flexBasis: 340 } });
