import sumBy from 'lodash/sumBy';
import { useState, type ReactElement } from 'react';
import { budgetRefusal } from '../../../../domain/budgets/budget';
import { detailsRefusal } from '../../../../domain/campaigns/problems';
import { formatAmount } from '../../../../domain/money/format';
import { costCentreNeeded } from '../../../../domain/payments/paymentChoice';
import type { PaymentMethod } from '../../../../domain/payments/paymentMethod';
import { formatDay } from '../../../../domain/time/format';
import { countOf, dotted } from '../../../../domain/words';
import {
  Button,
  Column,
  Dialog,
  Notice,
  OfflineNotice,
  ProgressBar,
  Row,
  Txt,
} from '../../../common/ui';
import { useMembership, useToday } from '../../../stores/membership';
import { useBudget } from '../../budgets/hooks/useBudget';
import { CartOutlook } from '../../cart/components/CartOutlook';
import { TotalsTable } from '../../orders/components/TotalsTable';
import { PaymentFields } from '../../payments/components/PaymentFields';
import { useCardEntry } from '../../payments/hooks/useCardEntry';
import { useMethodInForce } from '../../payments/hooks/useOfferedMethods';
import type { CampaignDraft } from '../hooks/useCampaignDraft';
import type { Outcome } from '../hooks/useOutcome';
import { useSubmitCampaign } from '../hooks/useSubmitCampaign';

interface Props {
  draft: CampaignDraft;
  outcome: Outcome;
  onEditDetails: () => void;
  onClose: () => void;
}

export function SubmitCampaignDialog({
  draft,
  outcome,
  onEditDetails,
  onClose,
}: Props): ReactElement {
  const { name, inStoreOn, departmentId } = draft.fields;
  const { quote } = outcome;
  const { total } = quote;
  const { currency } = useMembership().organisation;
  const today = useToday();
  const budget = useBudget(departmentId).data;
  const card = useCardEntry();
  const [chosenMethod, setMethod] = useState<PaymentMethod>('budget');
  const [costCentreId, setCostCentreId] = useState<string | null>(null);
  const paymentMethod = useMethodInForce(chosenMethod);
  const { submit, progress, refusal } = useSubmitCampaign(draft, card.noteRefusal);

  const missingDetail = detailsRefusal(draft.fields, today);
  const obstacle =
    missingDetail?.message ??
    outcome.obstacle ??
    (budget && budgetRefusal(budget, { total, currency, paymentMethod })?.message) ??
    (paymentMethod === 'costCentre' && !costCentreId ? costCentreNeeded().message : undefined);
  const send = (cardToken: string | null): void =>
    submit({ paymentMethod, costCentreId, cardToken, expectedTotal: total });
  const close = (): void => {
    if (!progress?.placing) onClose();
  };

  const footer = (
    <>
      {progress ? (
        <Column gap="sm">
          <ProgressBar label="Submitting" share={progress.share} />
          <Txt kind="small">
            {progress.placing
              ? 'Placing the order'
              : 'Preparing each store’s share. Nothing is ordered if you leave now.'}
          </Txt>
        </Column>
      ) : (
        <Notice
          mood="danger"
          message={obstacle ?? (paymentMethod === 'card' ? card.problem : null) ?? refusal?.message}
          action={
            missingDetail && <Button label="Details" look="outline" small onPress={onEditDetails} />
          }
        />
      )}
      <OfflineNotice />
      <Row>
        <Button
          label={progress ? 'Stop' : 'Cancel'}
          look="outline"
          disabled={progress?.placing}
          onPress={close}
        />
        <Button
          label={`Submit · ${formatAmount(total, currency)}`}
          grow
          online
          disabled={obstacle !== undefined}
          pending={progress !== null || card.pending}
          onPress={() => (paymentMethod === 'card' ? card.withToken(send) : send(null))}
        />
      </Row>
    </>
  );

  return (
    <Dialog title={`Submit ${name}`} width={560} footer={footer} onClose={close}>
      <Column gap="xs">
        <Txt kind="strong">
          {dotted(
            `${countOf(sumBy(quote.lines, 'qty'), 'piece')} to ${countOf(quote.values.size, 'store')}`,
            inStoreOn && `In store ${formatDay(inStoreOn)}`,
          )}
        </Txt>
        <Txt kind="small">
          It becomes one order, and each store’s quantities, address and artwork are fixed.
        </Txt>
      </Column>
      <TotalsTable totals={quote} currency={currency} />
      {budget && <CartOutlook budget={budget} total={total} />}
      {!progress && (
        <PaymentFields
          card={card}
          method={{ value: paymentMethod, onChange: setMethod }}
          costCentre={{ value: costCentreId, onChange: setCostCentreId }}
        />
      )}
    </Dialog>
  );
}
