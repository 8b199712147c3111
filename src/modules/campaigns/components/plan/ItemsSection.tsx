import Plus from 'lucide-react-native/icons/plus';
import { Fragment, memo, useState, type ReactElement } from 'react';
import { quantityAt, type Estate } from '../../../../../domain/campaigns/allocate';
import type { Item } from '../../../../../domain/catalog/item';
import { Column, Rule } from '../../../../common/ui';
import type { CampaignDraft } from '../../hooks/useCampaignDraft';
import type { Outcome } from '../../hooks/useOutcome';
import { lineFor, withLine } from '../../services/planEdits';
import { SteadyButton } from '../SteadyButton';
import { AddItemsDialog } from './AddItemsDialog';
import { LineHeading } from './LineHeading';
import { LineRules } from './LineRules';

const LineEnd = memo(Rule);

interface Props {
  draft: CampaignDraft;
  estate: Estate;
  outcome: Outcome;
  openLineId: string | null;
  onOpen: (lineId: string | null) => void;
}

export function ItemsSection({ draft, estate, outcome, openLineId, onOpen }: Props): ReactElement {
  const { fields, change } = draft;
  const { lines } = fields;
  const [adding, setAdding] = useState(false);
  const add = (items: Item[]): void => {
    const added = items.map(lineFor);
    change({ lines: [...lines, ...added] });
    onOpen(added[0]?.id ?? null);
    setAdding(false);
  };

  return (
    <Column gap="ms">
      {lines.map((line, at) => (
        <Fragment key={line.id}>
          <LineHeading
            line={line}
            estate={estate}
            problem={outcome.lineProblems[at]}
            open={line.id === openLineId}
            onOpen={onOpen}
          />
          {line.id === openLineId && (
            <LineRules
              estate={estate}
              example={outcome.grid.rows.find(row => quantityAt(row, at) > 0)?.store}
              value={line}
              onChange={changed => change(withLine(fields, changed))}
              onRemove={() => change({ lines: lines.filter(other => other !== line) })}
            />
          )}
          <LineEnd />
        </Fragment>
      ))}
      <SteadyButton label="Add items" icon={Plus} look="soft" onPress={() => setAdding(true)} />
      {adding && (
        <AddItemsDialog
          items={estate.items}
          usedIds={lines.map(line => line.itemId)}
          onAdd={add}
          onClose={() => setAdding(false)}
        />
      )}
    </Column>
  );
}
