import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isLowStock, type Item } from '../../../../../domain/catalog/item';
import { formatUnitPrice } from '../../../../../domain/money/format';
import { ROLE_NAMES, ROLES } from '../../../../../domain/users/user';
import { dotted } from '../../../../../domain/words';
import { Column, ListRow, Thumbnail, Txt } from '../../../../common/ui';
import { useMembership } from '../../../../stores/membership';
import { stockWords } from '../stockWords';

export function ItemListRow({ item, onPress }: { item: Item; onPress: () => void }): ReactElement {
  const { currency } = useMembership().organisation;
  const roles = item.visibleToRoles.map(role => `${ROLE_NAMES[role].toLowerCase()}s`);
  return (
    <ListRow
      title={item.name}
      subtitle={dotted(
        item.sku,
        item.category,
        item.templateId !== null && 'Personalised',
        roles.length < ROLES.length && `Only for ${roles.join(' and ')}`,
      )}
      before={<Thumbnail url={item.imageUrls[0]} />}
      after={
        <Column gap="none" style={styles.figures}>
          <Txt kind="strong">{formatUnitPrice(item.unitPrice, currency)}</Txt>
          <Txt kind="small" ink={isLowStock(item) ? 'caution' : 'quiet'}>
            {stockWords(item)}
          </Txt>
        </Column>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
