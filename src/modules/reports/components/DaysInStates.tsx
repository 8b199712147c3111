import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { OpenStatus } from '../../../../domain/reports/tracking';
import { formatCount } from '../../../../domain/words';
import { Row, Txt } from '../../../common/ui';
import { makeStyles } from '../../../theme';
import { NO_VALUE } from '../services/figureWords';

const STAGE_NAMES: Record<OpenStatus, string> = {
  pendingApproval: 'Pending',
  approved: 'Approved',
  inProduction: 'Production',
  shipped: 'Shipped',
};

export interface Stay {
  status: OpenStatus;
  days: number | null;
  ongoing: boolean;
}

/** An order's days in each state, side by side, with the present one marked. */
export function DaysInStates({ stays }: { stays: Stay[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.stays}>
      {stays.map(({ status, days, ongoing }) => (
        <View key={status} style={[styles.stay, ongoing && styles.ongoing]}>
          <Txt kind="control" ink={days === null ? 'quiet' : 'text'}>
            {days === null ? NO_VALUE : formatCount(days)}
          </Txt>
          <Txt kind="tiny" ink="quiet" numberOfLines={1} style={styles.stage}>
            {STAGE_NAMES[status]}
          </Txt>
        </View>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(theme => ({
  stays: { alignSelf: 'stretch' },
  stay: { flexGrow: 1, flexShrink: 1, alignItems: 'center', padding: 2, borderRadius: 8 },
  ongoing: { backgroundColor: theme.well },
  stage: { fontWeight: '400' },
}));
