import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Estate } from '../../../../../domain/campaigns/allocate';
import { describeQuantity, type CampaignLine } from '../../../../../domain/campaigns/campaign';
import { describeCondition } from '../../../../../domain/campaigns/condition';
import { dotted } from '../../../../../domain/words';
import { Column, Tap, Thumbnail, Txt } from '../../../../common/ui';
import { space, useTheme } from '../../../../theme';

interface Props {
  line: CampaignLine;
  estate: Estate;
  problem: string | null | undefined;
  open: boolean;
  onOpen: (lineId: string | null) => void;
}

function Heading({ line, estate, problem, open, onOpen }: Props): ReactElement {
  const { attributes, items } = estate;
  const item = items.get(line.itemId);
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <Tap aria-expanded={open} onPress={() => onOpen(open ? null : line.id)} style={styles.heading}>
      <Thumbnail url={item?.imageUrls[0]} size={44} />
      <Column gap="none" grow>
        <Txt kind="strong" numberOfLines={2}>
          {item?.name ?? line.itemName}
        </Txt>
        <Txt kind="small" numberOfLines={2}>
          {dotted(
            describeQuantity(line.quantity, attributes),
            ...line.conditions.map(condition => describeCondition(condition, attributes)),
          )}
        </Txt>
        {problem ? (
          <Txt kind="small" ink="danger">
            {problem}
          </Txt>
        ) : null}
      </Column>
      <Chevron size={20} color={useTheme().quiet} />
    </Tap>
  );
}

/** A change to one line's rule redraws no other line. */
export const LineHeading = memo(Heading);

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.ms },
});
