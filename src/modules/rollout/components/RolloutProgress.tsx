import sum from 'lodash/sum';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import type { Order } from '../../../../domain/orders/order';
import {
  SHARE_STAGE_NAMES,
  SHARE_STAGES,
  type ShareStage,
  type StoreShare,
} from '../../../../domain/rollout/storeShare';
import { dotted, formatCount } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { useSettled } from '../../../common/hooks/useSettled';
import {
  Button,
  Chips,
  Column,
  Dialog,
  ListRow,
  Loaded,
  NoMatches,
  optionsOf,
  PagedList,
  Panel,
  ProgressBar,
  Row,
  SearchBox,
  StateMessage,
  Txt,
} from '../../../common/ui';
import { PrivatePhoto } from '../../deliveries/components/PrivatePhoto';
import { useInstantWords } from '../../organisation/hooks/useInstantWords';
import { TrackingLink } from '../../shipments/components/TrackingLink';
import { useSharesOf, useStageCounts } from '../hooks/useShares';
import { StagePill } from './StagePill';

const STAGE_OPTIONS = [{ value: null, label: 'All' }, ...optionsOf(SHARE_STAGE_NAMES)];

function StagesReached({ order }: { order: Order }): ReactElement {
  return (
    <Loaded from={useStageCounts(order)} skeleton={{ rows: 1, columns: 3, height: 56 }}>
      {counts => (
        <Row gap="md">
          {SHARE_STAGES.slice(1).map(stage => {
            const reached = sum(counts.slice(SHARE_STAGES.indexOf(stage)));
            // A store whose whole share was closed is no longer waited for.
            const stores = sum(counts) || order.locationIds.length;
            const name = SHARE_STAGE_NAMES[stage];
            return (
              <Column key={stage} role="group" aria-label={name} gap="xs" grow>
                <Txt kind="small">{name}</Txt>
                <Txt kind="heading">
                  {formatCount(reached)} of {formatCount(stores)}
                </Txt>
                <ProgressBar label={name} share={reached / stores} />
              </Column>
            );
          })}
        </Row>
      )}
    </Loaded>
  );
}

/** Head office's live view of a campaign, store by store. */
export function RolloutProgress({ order }: { order: Order }): ReactElement {
  const { wide } = useLayout();
  const Filters = wide ? Row : Column;
  const when = useInstantWords();
  const [stage, setStage] = useState<ShareStage | null>(null);
  const [typed, setTyped] = useState('');
  const [viewed, setViewed] = useState<StoreShare | null>(null);
  const list = useSharesOf(order, stage, useSettled(typed));
  const newsOf = ({ installation }: StoreShare): string =>
    installation ? dotted(installation.byName, when(installation.at)) : '';

  return (
    <Panel grow>
      <StagesReached order={order} />
      <Filters>
        <Chips
          label="Stage"
          scrolls={!wide}
          options={STAGE_OPTIONS}
          value={stage}
          onChange={setStage}
        />
        <Column grow={wide}>
          <SearchBox label="Search stores" value={typed} onChange={setTyped} />
        </Column>
      </Filters>
      <PagedList
        list={list}
        empty={
          stage || typed ? (
            <NoMatches />
          ) : (
            <StateMessage
              icon={Store}
              title="No stores to follow"
              advice="Stores are listed here while the campaign stands approved."
            />
          )
        }
      >
        {share => (
          <ListRow
            title={share.locationName}
            subtitle={newsOf(share)}
            after={
              <>
                {share.installation && (
                  <Button label="Photo" look="outline" small onPress={() => setViewed(share)} />
                )}
                <StagePill stage={share.stage} />
              </>
            }
          >
            {share.inTransit[0] && (
              <TrackingLink key={share.id} tracking={share.inTransit[0]} kind="small" />
            )}
          </ListRow>
        )}
      </PagedList>
      {viewed?.installation && (
        <Dialog title={viewed.locationName} onClose={() => setViewed(null)}>
          <PrivatePhoto
            photoId={viewed.installation.photoId}
            orderId={order.id}
            label="The installed campaign"
          />
          <Txt kind="small">{newsOf(viewed)}</Txt>
        </Dialog>
      )}
    </Panel>
  );
}
