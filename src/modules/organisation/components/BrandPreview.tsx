import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Branding } from '../../../../domain/organisation/organisation';
import { Column, Meter, Panel, Row, Txt } from '../../../common/ui';
import { BrandTheme, corner, makeStyles, space, useTheme } from '../../../theme';
import { blend } from '../../../../domain/organisation/brandColours';
import { OrganisationMark } from './OrganisationMark';

function Sample({ brand }: { brand: Branding }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Panel inset accessible role="img" aria-label="Preview of your branding">
      <OrganisationMark brand={brand} />
      <Column gap="sm" style={styles.banner}>
        <Txt kind="heading" ink="onBrand">
          Budget remaining
        </Txt>
        <Meter
          track={blend(theme.brand, theme.onBrand, 0.2)}
          parts={[
            { share: 0.5, colour: theme.onBrand },
            { share: 0.2, colour: theme.accentOnBrand },
          ]}
        />
      </Column>
      <Row gap="sm">
        <View style={[styles.button, styles.soft]}>
          <Txt kind="control" ink="brandText">
            Reorder
          </Txt>
        </View>
        <View style={styles.button}>
          <Txt kind="control" ink="onBrand">
            Add to cart
          </Txt>
        </View>
      </Row>
    </Panel>
  );
}

/** A corner of the storefront in a brand that need not be saved yet. */
export function BrandPreview({ brand }: { brand: Branding }): ReactElement {
  return (
    <BrandTheme brand={brand}>
      <Sample brand={brand} />
    </BrandTheme>
  );
}

const useStyles = makeStyles(theme => ({
  banner: { padding: space.md, borderRadius: corner.md, backgroundColor: theme.brand },
  button: {
    flex: 1,
    alignItems: 'center',
    padding: space.ms,
    borderRadius: corner.md,
    backgroundColor: theme.brand,
  },
  soft: { backgroundColor: theme.brandTint },
}));
