import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';
import type { Item } from '../../../../domain/catalog/item';
import { formatUnitPrice } from '../../../../domain/money/format';
import { formatTrim } from '../../../../domain/templates/trimWords';
import { dotted } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import { Loaded, Page, Row, StateMessage, Txt } from '../../../common/ui';
import { useCartEntries } from '../../../stores/cartStore';
import { useMembership } from '../../../stores/membership';
import { TemplatedItem } from '../../personalisation/components/TemplatedItem';
import { useItemTemplate } from '../../personalisation/hooks/useLineArtwork';
import { AddToCart } from '../components/AddToCart';
import { ItemFacts } from '../components/ItemFacts';
import { ItemGallery } from '../components/ItemGallery';
import { ITEM_SKELETON, ItemLayout } from '../components/ItemLayout';
import { useCatalogById } from '../hooks/useCatalog';

function ItemPage({ item, lineId }: { item: Item; lineId?: string }): ReactElement {
  const { currency } = useMembership().organisation;
  const screens = useScreens();
  const { narrow } = useLayout();
  const price = formatUnitPrice(item.unitPrice, currency);
  const entry = useCartEntries().find(line => line.id === lineId && line.itemId === item.id);
  const trim = useItemTemplate(item).data?.source.design.trim;
  const onSaved = (): void => {
    screens.back();
    if (entry) screens.open('Cart');
  };

  return (
    <Page
      back
      title={item.name}
      subtitle={dotted(
        narrow && `${price} each`,
        item.sku,
        item.category,
        trim && formatTrim(trim),
      )}
      actions={
        !narrow && (
          <Row gap="sm" align="baseline">
            <Txt kind="title" ink="brandText">
              {price}
            </Txt>
            <Txt kind="small">each</Txt>
          </Row>
        )
      }
    >
      {item.templateId ? (
        <TemplatedItem key={entry?.id} item={item} entry={entry} onSaved={onSaved} />
      ) : (
        <ItemLayout
          key={entry?.id}
          artwork={<ItemGallery item={item} />}
          footer={<AddToCart item={item} entry={entry} onSaved={onSaved} />}
        >
          <ItemFacts item={item} />
        </ItemLayout>
      )}
    </Page>
  );
}

export function ItemScreen({ itemId, lineId }: ScreenParams['Item']): ReactElement {
  const screens = useScreens();
  const catalog = useCatalogById();
  const item = catalog.data?.get(itemId);
  if (item) return <ItemPage key={item.id} item={item} lineId={lineId} />;
  return (
    <Page back title="Item">
      <Loaded from={catalog} skeleton={ITEM_SKELETON}>
        {() => (
          <StateMessage
            icon={PackageX}
            mood="neutral"
            title="This item is not available to you"
            advice="It may have been withdrawn."
            action={{ label: 'Browse the catalog', onPress: () => screens.open('Catalog') }}
          />
        )}
      </Loaded>
    </Page>
  );
}
