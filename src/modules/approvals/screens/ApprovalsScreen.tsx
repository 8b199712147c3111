import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useRef, type ReactElement } from 'react';
import { useFirstShown } from '../../../common/hooks/useFirstShown';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import { Column, List, Loaded, Notice, Page, SplitView, StateMessage } from '../../../common/ui';
import { TeamBudgets } from '../../budgets/components/TeamBudgets';
import { OrderPane } from '../../orders/components/OrderPane';
import { ApproveSeveral } from '../components/ApproveSeveral';
import { BudgetEffect } from '../components/BudgetEffect';
import { CoverPanel } from '../components/CoverPanel';
import { DecisionActions } from '../components/DecisionActions';
import { WaitingOrderCard } from '../components/WaitingOrderCard';
import { useHoldsStep, useWaitingOrders } from '../hooks/useApprovals';

export function ApprovalsScreen({ orderId }: ScreenParams['Approvals']): ReactElement {
  const holdsStep = useHoldsStep();
  const { wide } = useLayout();
  const screens = useScreens();
  const waiting = useWaitingOrders();
  const firstId = useFirstShown(waiting.data);
  const shownId = orderId ?? firstId;
  const detailOnly = !wide && orderId !== undefined;

  // By the time a decision is answered, the user may have gone back or chosen another order.
  const stillChosen = useRef(orderId);
  useEffect(() => {
    stillChosen.current = orderId;
    return () => {
      stillChosen.current = undefined;
    };
  }, [orderId]);
  const leave = (decidedId: string): void => {
    if (decidedId !== stillChosen.current) return;
    if (detailOnly) screens.back();
    else screens.setParams({ orderId: undefined });
  };

  const list = (
    <Loaded from={waiting} skeleton={{ rows: 4, height: 100 }}>
      {orders => (
        <List
          data={orders}
          keyExtractor={order => order.id}
          renderItem={({ item: order }) => (
            <WaitingOrderCard
              order={order}
              chosen={wide && order.id === shownId}
              onPress={() => screens.select({ orderId: order.id })}
            />
          )}
          ListEmptyComponent={
            <StateMessage
              icon={CircleCheck}
              title="Nothing to approve"
              advice="You get an email when an order needs you."
            />
          }
          ListFooterComponent={
            <Column gap="ms">
              <TeamBudgets />
              <CoverPanel />
            </Column>
          }
        />
      )}
    </Loaded>
  );

  const detail = shownId && (
    <OrderPane
      orderId={shownId}
      lead={order => order.status === 'pendingApproval' && <BudgetEffect order={order} />}
      actions={order =>
        holdsStep(order) ? (
          <DecisionActions order={order} onDecided={() => leave(order.id)} />
        ) : (
          <Notice mood="info" message="This order is not waiting for you." />
        )
      }
    />
  );

  return (
    <Page
      title="Approvals"
      back={detailOnly}
      actions={!detailOnly && <ApproveSeveral orders={waiting.data ?? []} />}
    >
      <SplitView showsDetail={detailOnly} list={list} detail={detail} />
    </Page>
  );
}
