import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { makeStyles, space, useTheme } from '../../theme';
import { useOnline } from '../api/connection';
import { Row } from './layout';
import { Txt } from './Txt';

export function ConnectionBanner(): ReactElement | null {
  const styles = useStyles();
  const theme = useTheme();
  if (useOnline()) return null;
  return (
    <Row role="status" gap="sm" style={styles.banner}>
      <WifiOff size={16} color={theme.card} />
      <Txt kind="label" ink="card">
        Offline
      </Txt>
    </Row>
  );
}

const useStyles = makeStyles(theme => ({
  banner: { justifyContent: 'center', padding: space.sm, backgroundColor: theme.text },
}));
