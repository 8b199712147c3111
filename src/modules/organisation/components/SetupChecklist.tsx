import Check from 'lucide-react-native/icons/check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import Network from 'lucide-react-native/icons/network';
import PaletteIcon from 'lucide-react-native/icons/palette';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CROPMARK_BRANDING } from '../../../../domain/organisation/organisation';
import { useScreens } from '../../../common/hooks/useScreens';
import {
  Column,
  IconTile,
  Panel,
  ProgressBar,
  Row,
  TapCard,
  together,
  Txt,
} from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { corner, space } from '../../../theme';
import { useHasRecords } from '../hooks/useHasRecords';

const STEPS = [
  {
    screen: 'Settings',
    icon: PaletteIcon,
    title: 'Add your branding',
    hint: 'A logo and two colours',
  },
  {
    screen: 'Departments',
    icon: Network,
    title: 'Add a department',
    hint: 'Each has its own budget',
  },
  {
    screen: 'Locations',
    icon: MapPin,
    title: 'Add your locations',
    hint: 'Import a spreadsheet of stores',
  },
  { screen: 'Items', icon: LayoutGrid, title: 'Fill the catalog', hint: 'Items, prices and stock' },
  {
    screen: 'Users',
    icon: UserPlus,
    title: 'Invite your people',
    hint: 'Orderers and their approvers',
  },
] as const;

const FIRST_ORDER = { icon: ShoppingCart, title: 'Place the first order', done: false };

function Steps(): ReactElement | null {
  const screens = useScreens();
  const { user, organisation } = useMembership();
  const { name, logoUrl, primaryColor } = organisation;
  const { data: added } = together({
    Departments: useHasRecords('departments'),
    Locations: useHasRecords('locations'),
    Items: useHasRecords('items'),
    Users: useHasRecords('users', 2),
  });
  if (!added) return null;

  const branded = logoUrl !== null || primaryColor !== CROPMARK_BRANDING.primaryColor;
  const isDone = { ...added, Settings: branded };
  const steps = [
    ...STEPS.map(step => ({ ...step, done: isDone[step.screen] })),
    user.departmentId
      ? ({ ...FIRST_ORDER, screen: 'Catalog', hint: 'Anyone in a department can' } as const)
      : ({ ...FIRST_ORDER, screen: 'Users', hint: 'Give yourself a department first' } as const),
  ];
  const doneCount = steps.filter(step => step.done).length;
  return (
    <Panel role="region" aria-label="Set-up checklist">
      <Row>
        <Txt kind="heading" role="heading" aria-level={2} grow>
          Set up {name}
        </Txt>
        <Txt kind="small">{`${doneCount} of ${steps.length} done`}</Txt>
      </Row>
      <ProgressBar label="Set-up" share={doneCount / steps.length} />
      <Row wrap gap="sm" align="stretch">
        {steps.map(({ screen, icon, title, hint, done }) => (
          <TapCard key={title} onPress={() => screens.open(screen)} style={styles.step}>
            {done ? <IconTile icon={Check} mood="good" /> : <IconTile icon={icon} />}
            <Column gap="none" grow>
              <Txt kind="strong" ink={done ? 'quiet' : 'text'}>
                {title}
              </Txt>
              <Txt kind="small">{done ? 'Done' : hint}</Txt>
            </Column>
          </TapCard>
        ))}
      </Row>
    </Panel>
  );
}

/** Leads a new organisation's admins to its first order, and then goes away. */
export function SetupChecklist(): ReactElement | null {
  return useHasRecords('orders').data === false ? <Steps /> : null;
}

const styles = StyleSheet.create({
  step: {
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.ms,
    borderRadius: corner.md,
  },
});
