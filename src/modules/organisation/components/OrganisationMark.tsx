import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Branding } from '../../../../domain/organisation/organisation';
import { Picture, Row, Txt } from '../../../common/ui';
import { corner, makeStyles } from '../../../theme';

const LONG_NAME = 28;

interface Props {
  brand: Branding;
  logoOnly?: boolean;
}

export function OrganisationMark({ brand: { name, logoUrl }, logoOnly }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm">
      {logoUrl ? (
        <Picture url={logoUrl} label={`${name} logo`} style={styles.logo} />
      ) : (
        <View aria-hidden style={[styles.logo, styles.initial]}>
          <Txt kind="heading" ink="onBrand">
            {[...name][0]}
          </Txt>
        </View>
      )}
      {!logoOnly && (
        <Txt
          kind={name.length > LONG_NAME ? 'label' : 'strong'}
          numberOfLines={3}
          grow
          style={styles.name}
        >
          {name}
        </Txt>
      )}
    </Row>
  );
}

const useStyles = makeStyles(theme => ({
  logo: { width: 40, height: 40, borderRadius: corner.sm, backgroundColor: 'transparent' },
  initial: { alignItems: 'center', justifyContent: 'center', backgroundColor: theme.brand },
  name: { lineHeight: 18 },
}));
