import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import type { Estate, Store } from '../../../../../domain/campaigns/allocate';
import type { CampaignLine } from '../../../../../domain/campaigns/campaign';
import { describeQuantityRules } from '../../../../../domain/catalog/quantity';
import { countOf } from '../../../../../domain/words';
import type { Bound } from '../../../../common/hooks/useFields';
import { Txt } from '../../../../common/ui';
import { useSteadyCallback } from '../../hooks/useSteadyCallback';
import { SteadyButton } from '../SteadyButton';
import { ConditionsField } from './ConditionsField';
import { QuantityRuleFields } from './QuantityRuleFields';
import { RuleTag } from './RuleTag';
import { WordingDialog } from './WordingDialog';

interface Props extends Bound<CampaignLine> {
  estate: Estate;
  /** A store that gets this line. */
  example: Store | undefined;
  onRemove: () => void;
}

export function LineRules({
  value: line,
  onChange,
  estate,
  example,
  onRemove,
}: Props): ReactElement {
  const { attributes, items } = estate;
  const item = items.get(line.itemId);
  const [wording, setWording] = useState(false);
  const setConditions = useSteadyCallback((conditions: CampaignLine['conditions']) =>
    onChange({ ...line, conditions }),
  );
  const byHand = Object.keys(line.overrides).length;
  return (
    <>
      {item?.templateId && (
        <SteadyButton
          label="Edit wording"
          icon={PenLine}
          look="soft"
          small
          onPress={() => setWording(true)}
        />
      )}
      <QuantityRuleFields
        attributes={attributes}
        value={line.quantity}
        onChange={quantity => onChange({ ...line, quantity })}
      />
      {item && (
        <Txt kind="small">
          A store can have {describeQuantityRules(item)}.
          {item.minQty + item.qtyStep > 2 && ' Shares round up.'}
        </Txt>
      )}
      {byHand > 0 && (
        <RuleTag
          words={`${countOf(byHand, 'quantity', 'quantities')} set by hand`}
          onRemove={() => onChange({ ...line, overrides: {} })}
        />
      )}
      <ConditionsField attributes={attributes} value={line.conditions} onChange={setConditions} />
      <SteadyButton label="Remove item" icon={Trash} look="quiet" small onPress={onRemove} />
      {wording && item && (
        <WordingDialog
          item={item}
          example={example}
          value={line.personalisation}
          onChange={personalisation => onChange({ ...line, personalisation })}
          onClose={() => setWording(false)}
        />
      )}
    </>
  );
}
