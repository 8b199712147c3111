import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';
import { formatUnitPrice } from '../../../../domain/money/format';
import { dotted } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { Loaded, Page, Row, StateMessage, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { AddToCart } from '../components/AddToCart';
import { ItemFacts } from '../components/ItemFacts';
import { ItemGallery } from '../components/ItemGallery';
import { ItemLayout } from '../components/ItemLayout';
import { useCatalogById } from '../hooks/useCatalog';

export function ItemScreen({ itemId }: ScreenParams['Item']): ReactElement {
  const { currency } = useMembership().organisation;
  const screens = useScreens();
  const catalog = useCatalogById();
  const item = catalog.data?.get(itemId);
  return (
    <Page
      back
      title={item?.name ?? 'Item'}
      subtitle={item && dotted(item.sku, item.category)}
      actions={
        item && (
          <Row gap="sm" align="baseline">
            <Txt kind="title" ink="brandText">
              {formatUnitPrice(item.unitPrice, currency)}
            </Txt>
            <Txt kind="small">each</Txt>
          </Row>
        )
      }
    >
      <Loaded from={catalog} skeleton={{ rows: 1, columns: 2, height: 480 }}>
        {() =>
          item ? (
            <ItemLayout
              key={item.id}
              artwork={<ItemGallery item={item} />}
              footer={<AddToCart item={item} />}
            >
              <ItemFacts item={item} />
            </ItemLayout>
          ) : (
            <StateMessage
              icon={PackageX}
              mood="neutral"
              title="This item is not available to you"
              advice="It may have been withdrawn."
              action={{ label: 'Browse the catalog', onPress: () => screens.open('Catalog') }}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
