import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../common/hooks/useLayout';
import { Column, ListRow, Loaded, Page, Panel, Txt } from '../../../common/ui';
import { space } from '../../../theme';
import { PostponedImports } from '../components/PostponedImports';
import { RecentImports } from '../components/RecentImports';
import { SpreadsheetActions } from '../components/SpreadsheetActions';
import { useImportKinds } from '../hooks/useImports';

export function SpreadsheetsScreen(): ReactElement {
  const { narrow } = useLayout();
  return (
    <Page title="Spreadsheets" back scrolls>
      <PostponedImports />
      <Panel title="Import and export">
        <Txt ink="quiet">
          To set up a company, work from the top. To change many records at once, export them, edit
          the file and import it.
        </Txt>
        <Column gap="none">
          <Loaded from={useImportKinds()} skeleton={{ rows: 4, height: 56 }}>
            {kinds =>
              kinds.map(({ name, title, description, exportable }) => {
                const actions = <SpreadsheetActions kind={name} exportable={exportable} small />;
                return (
                  <View key={name} role="group" aria-label={title}>
                    <ListRow title={title} subtitle={description} after={!narrow && actions}>
                      {narrow && <View style={styles.actionsBelow}>{actions}</View>}
                    </ListRow>
                  </View>
                );
              })
            }
          </Loaded>
        </Column>
      </Panel>
      <RecentImports />
    </Page>
  );
}

const styles = StyleSheet.create({ actionsBelow: { marginTop: space.sm } });
