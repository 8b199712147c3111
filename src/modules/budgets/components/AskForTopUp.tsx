import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState, type ReactElement } from 'react';
import { requestTopUpCall } from '../../../../domain/budgets/topUpRequest';
import type { Amount } from '../../../../domain/money/amounts';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { Button, FormDialog, MoneyField, TextField, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { useMyLatestTopUpRequest } from '../hooks/useTopUpRequests';
import { TopUpNews } from './TopUpNews';

function RequestDialog({ amount, onClose }: { amount: Amount; onClose: () => void }): ReactElement {
  const { currency } = useMembership().organisation;
  const form = useCallForm(requestTopUpCall, { amount, reason: '' }, onClose);
  return (
    <FormDialog title="Ask for a top-up" form={form} submitLabel="Send request" onClose={onClose}>
      <Txt ink="quiet">Your cart is kept while head office decides.</Txt>
      <MoneyField label="Amount" currency={currency} {...form.bind('amount')} />
      <TextField label="Reason" multiline autoFocus {...form.bind('reason')} />
    </FormDialog>
  );
}

/** For a cart that is over budget. */
export function AskForTopUp({ overBy }: { overBy: Amount }): ReactElement {
  const waiting = useMyLatestTopUpRequest()?.open;
  const [asking, setAsking] = useState(false);
  return (
    <>
      <TopUpNews />
      {!waiting && (
        <Button
          label="Ask head office for a top-up"
          icon={HandCoins}
          look="soft"
          online
          onPress={() => setAsking(true)}
        />
      )}
      {asking && <RequestDialog amount={overBy} onClose={() => setAsking(false)} />}
    </>
  );
}
