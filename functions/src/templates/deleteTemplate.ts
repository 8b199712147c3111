import { Refusal } from '../../../domain/calls/refusal';
import type { deleteTemplateCall } from '../../../domain/templates/contracts';
import { found, rowsOf } from '../common/documents';
import type { Handler } from '../common/feature';
import { templatesOf } from './templateStore';

/** Its versions and files stay, because orders print from them. */
export const deleteTemplate: Handler<typeof deleteTemplateCall> = (call, { templateId }) =>
  call.commit(async ({ tx, org, record }) => {
    const ref = templatesOf(org).doc(templateId);
    const { id, name } = found(await tx.get(ref), 'template');
    const [item] = rowsOf(await tx.get(org.items.where('templateId', '==', id).limit(1)));
    if (item) {
      const advice = 'Give the item another template first';
      throw new Refusal('wrongState', `${item.name} uses this template. ${advice}`);
    }
    tx.delete(ref);
    record({ type: 'template.deleted', title: 'Deleted', subject: { kind: 'template', id, name } });
    return null;
  });
