import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { makeStyles, space, useTheme } from '../../theme';
import { useOnline } from '../api/connection';
import { useNow } from '../hooks/useNow';
import { ageWords } from '../offline/ageWords';
import { useConfirmedAt } from '../offline/currentCopy';
import { useRelease } from '../offline/release';
import { Button } from './Button';
import { Row } from './layout';
import { Txt } from './Txt';

/** The one banner at the root: no connection, or else a new release. */
export function ConnectionBanner(): ReactElement | null {
  const styles = useStyles();
  const theme = useTheme();
  const online = useOnline();
  const now = useNow();
  const confirmedAt = useConfirmedAt();
  const { install } = useRelease();

  if (!online) {
    return (
      <Row role="status" aria-label="Connection" gap="sm" style={styles.banner}>
        <Row gap="sm">
          <WifiOff size={16} color={theme.card} />
          <Txt kind="label" ink="card">
            Offline
          </Txt>
        </Row>
        {confirmedAt !== null && (
          <Txt kind="small" ink="card" style={styles.detail}>
            Last updated {ageWords(now - confirmedAt)}. Submitting, approving and saving need a
            connection.
          </Txt>
        )}
      </Row>
    );
  }
  return (
    install && (
      <Row role="status" wrap style={styles.banner}>
        <Txt kind="label" ink="card">
          A new version is ready
        </Txt>
        <Button label="Reload" icon={RefreshCw} look="outline" small onPress={install} />
      </Row>
    )
  );
}

const useStyles = makeStyles(theme => ({
  banner: {
    justifyContent: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: theme.text,
  },
  detail: { flexShrink: 1 },
}));
