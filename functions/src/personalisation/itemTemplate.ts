import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { noAccess, Refusal } from '../../../domain/calls/refusal';
import { isVisibleTo, type Item } from '../../../domain/catalog/item';
import type { itemTemplateCall } from '../../../domain/personalisation/contracts';
import type { OrderableTemplate } from '../../../domain/personalisation/lineArtwork';
import { derivedId } from '../common/documents';
import type { Call, Handler } from '../common/feature';
import type { OrgStore } from '../common/orgStore';
import { readPublished, type PublishedTemplate } from '../templates/templateStore';

export type CurrentTemplate = PublishedTemplate & OrderableTemplate;

/** Lists the values, because Firestore keeps no order among a map's keys. */
function sourceIdOf({ version, source }: PublishedTemplate): string {
  return derivedId(
    version.id,
    source.logo?.fileId ?? '',
    source.phoneFormat.country,
    source.phoneFormat.style,
    ...source.fonts.flatMap(font => [font.id, font.fileId]),
    ...source.swatches.flatMap(swatch => [swatch.id, swatch.spot ?? '', ...swatch.cmyk]),
  );
}

export async function readCurrentTemplate(
  reader: Transaction | Firestore,
  org: OrgStore,
  { name, templateId }: Pick<Item, 'name' | 'templateId'>,
): Promise<CurrentTemplate> {
  const published = templateId && (await readPublished(reader, org, templateId));
  if (!published) throw new Refusal('wrongState', `${name} has no published design`);
  return { ...published, sourceId: sourceIdOf(published) };
}

/** A template is open to whoever may see an item that uses it. */
export async function readItemTemplate(
  { db, org, user }: Call,
  itemId: string,
): Promise<CurrentTemplate & { item: Item }> {
  const item = (await org.items.doc(itemId).get()).data();
  if (!item || !(user.role === 'admin' || isVisibleTo(item, user.role))) throw noAccess();
  return { ...(await readCurrentTemplate(db, org, item)), item };
}

export const itemTemplate: Handler<typeof itemTemplateCall> = async (call, { itemId }) => {
  const { sourceId, source } = await readItemTemplate(call, itemId);
  return { sourceId, source };
};
