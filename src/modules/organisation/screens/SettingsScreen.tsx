import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatAmount } from '../../../../domain/money/format';
import { currencyLabel } from '../../../../domain/organisation/currencies';
import { timeZoneLabel } from '../../../../domain/organisation/timeZones';
import { PAYMENT_METHOD_NAMES } from '../../../../domain/payments/paymentMethod';
import { Button, Column, Fact, Page, Panel, Row, Rule, Txt } from '../../../common/ui';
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

function Setting(props: { label: string; value: string; after?: ReactNode }): ReactElement {
  return (
    <>
      <Rule />
      <Row>
        <Column grow>
          <Fact label={props.label} value={props.value} />
        </Column>
        {props.after}
      </Row>
    </>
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
          <Setting
            label="Primary colour"
            value={primaryColor}
            after={<Swatch colour={primaryColor} />}
          />
          <Setting
            label="Accent colour"
            value={accentColor}
            after={<Swatch colour={accentColor} />}
          />
        </Section>
        <Section title="Settings" editLabel="Edit settings" Editor={SettingsDialog}>
          <Setting label="Currency" value={currencyLabel(currency)} />
          <Setting label="Time zone" value={timeZoneLabel(organisation.timeZone)} />
          <Setting
            label="Shipping fee"
            value={shippingFee ? `${formatAmount(shippingFee, currency)} per destination` : 'None'}
          />
          {freeShippingOver !== null && (
            <Setting label="Free shipping from" value={formatAmount(freeShippingOver, currency)} />
          )}
          <Setting label="Allowed payments" value={payments.join(', ')} />
        </Section>
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({ section: { flexGrow: 1, flexShrink: 1, flexBasis: 340 } });
