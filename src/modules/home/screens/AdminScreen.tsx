import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../common/hooks/useLayout';
import { ADMIN_GROUPS, useScreens } from '../../../common/hooks/useScreens';
import { Column, IconTile, Page, TapCard, Txt } from '../../../common/ui';
import { space } from '../../../theme';

export function AdminScreen(): ReactElement {
  const { adminEntries } = useScreens();
  const { wide, narrow } = useLayout();
  const width = wide ? '33.33%' : narrow ? '100%' : '50%';
  return (
    <Page title="Admin" scrolls>
      {ADMIN_GROUPS.map(group => (
        <Column key={group} gap="xs">
          <Txt kind="heading" role="heading" aria-level={2}>
            {group}
          </Txt>
          <View style={styles.grid}>
            {adminEntries
              .filter(entry => entry.group === group)
              .map(({ title, description, icon, open }) => (
                <View key={title} style={[styles.cell, { width }]}>
                  <TapCard onPress={open} style={styles.card}>
                    <IconTile icon={icon} />
                    <Column gap="none" grow>
                      <Txt kind="strong">{title}</Txt>
                      <Txt kind="small">{description}</Txt>
                    </Column>
                  </TapCard>
                </View>
              ))}
          </View>
        </Column>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  cell: { padding: 6 },
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.ms },
});
