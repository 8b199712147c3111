import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { markInstalledCall, type StoreShare } from '../../../../domain/rollout/storeShare';
import { formatShortDay } from '../../../../domain/time/format';
import { formatCount } from '../../../../domain/words';
import { useCallForm } from '../../../common/hooks/useCallForm';
import {
  announce,
  Button,
  Column,
  FormDialog,
  Panel,
  Row,
  Rule,
  Thumbnail,
  Txt,
} from '../../../common/ui';
import { useToday } from '../../../stores/membership';
import { ConfirmReceipt } from '../../deliveries/components/ConfirmReceipt';
import { EvidenceField } from '../../deliveries/components/EvidenceField';
import { TrackingLink } from '../../shipments/components/TrackingLink';
import { useSharesComing } from '../hooks/useShares';
import { StagePill } from './StagePill';

function InstalledDialog({
  share,
  onClose,
}: {
  share: StoreShare;
  onClose: () => void;
}): ReactElement {
  const form = useCallForm(markInstalledCall, { orderId: share.orderId, photoId: '' }, () => {
    announce(`${share.campaignName} is marked installed`);
    onClose();
  });
  return (
    <FormDialog
      title={share.campaignName}
      form={form}
      submitLabel="Mark installed"
      onClose={onClose}
    >
      <Txt ink="quiet">Show head office how it looks in your store.</Txt>
      <EvidenceField {...form.bind('photoId')} />
    </FormDialog>
  );
}

function ComingShare({ share }: { share: StoreShare }): ReactElement {
  const today = useToday();
  const [installing, setInstalling] = useState(false);
  return (
    <Column gap="ms" role="group" aria-label={share.campaignName}>
      <Rule />
      <Row>
        <Column gap="none" grow>
          <Txt kind="strong">{share.campaignName}</Txt>
          <Txt kind="small">In store {formatShortDay(share.inStoreDay, today)}</Txt>
        </Column>
        <StagePill stage={share.stage} />
      </Row>
      <Row wrap>
        {share.contents.map(({ itemName, imageUrl, qty }, index) => (
          <Row key={index} gap="sm" style={styles.piece}>
            <Thumbnail url={imageUrl} size={44} />
            <Txt grow>
              {formatCount(qty)} × {itemName}
            </Txt>
          </Row>
        ))}
      </Row>
      {share.inTransit.map(({ id, ...tracking }) => (
        <Row key={id} wrap>
          <Column gap="none" style={styles.tracking}>
            <TrackingLink tracking={tracking} />
          </Column>
          <ConfirmReceipt shipmentId={id} />
        </Row>
      ))}
      {share.stage === 'delivered' && (
        <Row>
          <Button label="Mark installed" small online onPress={() => setInstalling(true)} />
        </Row>
      )}
      {installing && <InstalledDialog share={share} onClose={() => setInstalling(false)} />}
    </Column>
  );
}

/** The campaigns that the user's own location has yet to put up. */
export function ComingToStore(): ReactElement | null {
  const shares = useSharesComing();
  if (shares.length === 0) return null;
  return (
    <Panel title="Coming to your store">
      {shares.map(share => (
        <ComingShare key={share.id} share={share} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  piece: { width: 270, maxWidth: '100%' },
  tracking: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});
