import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import type { Tracking } from '../../../../domain/orders/order';
import { trackingPageOf } from '../../../../domain/shipments/carriers';
import { trackingLabel } from '../../../../domain/shipments/shipment';
import { FieldError, Tap, Txt } from '../../../common/ui';
import { SMALLEST_TARGET, space, useTheme } from '../../../theme';

interface Props {
  tracking: Tracking;
  kind?: 'strong' | 'small';
}

/** A tracking number, which opens its carrier's page where that is known. */
export function TrackingLink({ tracking, kind = 'strong' }: Props): ReactElement {
  const theme = useTheme();
  const [problem, setProblem] = useState<string>();
  const page = trackingPageOf(tracking);
  if (!page)
    return (
      <Txt kind={kind} selectable>
        {trackingLabel(tracking)}
      </Txt>
    );

  const open = (): void => {
    Linking.openURL(page.url).catch(() =>
      setProblem('This device could not open the carrier’s page'),
    );
  };
  return (
    <>
      <Tap role="link" accessibilityHint={page.label} onPress={open} style={styles.link}>
        <Txt kind={kind} ink="brandText" selectable style={styles.words}>
          {trackingLabel(tracking)}
        </Txt>
        <ExternalLink size={16} color={theme.brandText} />
      </Tap>
      <FieldError message={problem} />
    </>
  );
}

const styles = StyleSheet.create({
  // The target is taller than its line of text, without moving what stands around it.
  link: {
    minHeight: SMALLEST_TARGET,
    maxWidth: '100%',
    marginVertical: -space.ms,
    paddingVertical: space.ms,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    zIndex: 1,
  },
  words: { flexShrink: 1 },
});
