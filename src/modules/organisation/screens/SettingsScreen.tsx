import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAmount } from '../../../../domain/money/format';
import { currencyLabel } from '../../../../domain/organisation/currencies';
import { timeZoneLabel } from '../../../../domain/organisation/timeZones';
import { PAYMENT_METHOD_NAMES } from '../../../../domain/payments/paymentMethod';
import { Button, ListRow, Page, Panel, Row, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { Swatch } from '../components/BrandColourField';
import { BrandingDialog } from '../components/BrandingDialog';
import { BrandPreview } from '../components/BrandPreview';
import { SettingsDialog } from '../components/SettingsDialog';

interface SectionProps {
  title: string;
  editLabel: string;
  Editor: (props: { onClose: () => void }) => ReactElement;
  children: ReactNode;
}

function Section({ title, editLabel, Editor, children }: SectionProps): ReactElement {
  const [editing, setEditing] = useState(false);
  return (
    <Panel role="region" aria-label={title} style={styles.section}>
      <Row>
        <Txt kind="heading" role="heading" aria-level={2} grow>
          {title}
        </Txt>
        <Button
          label={editLabel}
          icon={Pencil}
          look="soft"
          small
          online
          onPress={() => setEditing(true)}
        />
      </Row>
      {children}
      {editing && <Editor onClose={() => setEditing(false)} />}
    </Panel>
  );
}

export function SettingsScreen(): ReactElement {
  const { organisation } = useMembership();
  const { primaryColor, accentColor, currency, shippingFee, freeShippingOver } = organisation;
  const payments = organisation.allowedPayments.map(method => PAYMENT_METHOD_NAMES[method]);
  return (
    <Page back scrolls title="Branding and settings">
      <Row wrap gap="md" align="stretch">
        <Section title="Branding" editLabel="Edit branding" Editor={BrandingDialog}>
          <BrandPreview brand={organisation} />
          <View>
            <ListRow
              title="Primary colour"
              subtitle={primaryColor}
              after={<Swatch colour={primaryColor} />}
            />
            <ListRow
              title="Accent colour"
              subtitle={accentColor}
              after={<Swatch colour={accentColor} />}
            />
          </View>
        </Section>
        <Section title="Settings" editLabel="Edit settings" Editor={SettingsDialog}>
          <View>
            <ListRow title="Currency" subtitle={currencyLabel(currency)} />
            <ListRow title="Time zone" subtitle={timeZoneLabel(organisation.timeZone)} />
            <ListRow
              title="Shipping fee"
              subtitle={
                shippingFee ? `${formatAmount(shippingFee, currency)} per destination` : 'None'
              }
            />
            {freeShippingOver !== null && (
              <ListRow
                title="Free shipping from"
                subtitle={formatAmount(freeShippingOver, currency)}
              />
            )}
            <ListRow title="Allowed payments" subtitle={payments.join(', ')} />
          </View>
        </Section>
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({ section: { flexGrow: 1, flexShrink: 1, flexBasis: 340 } });
