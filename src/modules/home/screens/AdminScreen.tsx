import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../../common/hooks/useLayout';
import { ADMIN_GROUPS, useScreens } from '../../../common/hooks/useScreens';
import { Column, EvenGrid, IconTile, Page, TapCard, Txt } from '../../../common/ui';
import { space } from '../../../theme';

export function AdminScreen(): ReactElement {
  const { adminEntries } = useScreens();
  const { wide, narrow } = useLayout();
  return (
    <Page title="Admin" scrolls>
      {ADMIN_GROUPS.map(group => (
        <Column key={group} gap="sm" style={styles.group}>
          <Txt kind="heading" role="heading" aria-level={2}>
            {group}
          </Txt>
          <EvenGrid gap="ms" columns={wide ? 3 : narrow ? 1 : 2}>
            {adminEntries
              .filter(entry => entry.group === group)
              .map(({ title, description, icon, open }) => (
                <TapCard key={title} onPress={open} style={styles.card}>
                  <IconTile icon={icon} />
                  <Column gap="none" grow>
                    <Txt kind="strong">{title}</Txt>
                    <Txt kind="small">{description}</Txt>
                  </Column>
                </TapCard>
              ))}
          </EvenGrid>
        </Column>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: space.sm },
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.ms },
});
