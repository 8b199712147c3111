import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { dotted } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { IconTile, ListRow, Panel, Txt } from '../../../common/ui';
import { useOpenProblems } from '../hooks/useProblems';

const SHOWN = 5;

/** For admins: the reports that have waited longest. */
export function OpenProblems(): ReactElement | null {
  const { open } = useScreens();
  const problems = useOpenProblems(SHOWN + 1);
  if (problems.length === 0) return null;
  return (
    <Panel title="Delivery problems">
      <View>
        {problems.slice(0, SHOWN).map(({ id, orderId, orderNumber, userName, summary }) => (
          <ListRow
            key={id}
            title={dotted(`Order ${orderNumber}`, userName)}
            subtitle={summary}
            before={<IconTile icon={PackageX} mood="caution" />}
            onPress={() => open('Order', { orderId })}
          />
        ))}
      </View>
      {problems.length > SHOWN && <Txt kind="small">More follow as you answer these.</Txt>}
    </Panel>
  );
}
