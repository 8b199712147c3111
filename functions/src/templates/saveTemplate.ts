import type { ParsedInputOf } from '../../../domain/calls/contract';
import { Refusal } from '../../../domain/calls/refusal';
import type { SavedTemplate, saveTemplateCall } from '../../../domain/templates/contracts';
import { readForEdit, requireUnique } from '../common/edits';
import type { Handler } from '../common/feature';
import type { Work } from '../common/work';
import { keepFile } from '../files/fileStore';
import { readDesignAssets } from './designAssets';
import { templatesOf } from './templateStore';
import { readStanding, writeTemplate } from './writeTemplate';

/** Well inside Firestore's 1 MiB, since an order freezes a copy beside its own values. */
const LARGEST_DESIGN_KB = 400;

export async function saveDesign(
  work: Work,
  { target, design }: ParsedInputOf<typeof saveTemplateCall>,
  { publish }: { publish: boolean },
): Promise<SavedTemplate> {
  if (Buffer.byteLength(JSON.stringify(design)) > LARGEST_DESIGN_KB * 1_000) {
    throw new Refusal('overLimit', `A template holds at most ${LARGEST_DESIGN_KB} kB of text`);
  }
  const templates = templatesOf(work.org);
  const before = await readForEdit(work, templates, target, 'template');
  const message = 'Another template has this name';
  await requireUnique(work, templates, before, {
    field: 'design.name',
    value: design.name,
    message,
  });
  const standing = await readStanding(work, before);
  const { files, images } = await readDesignAssets(work.tx, work.org, design);

  for (const file of files) keepFile(work, file);
  const { id, version, publishedNumber } = writeTemplate(work, standing, {
    design,
    images,
    publish,
  });
  return { id, version, publishedNumber };
}

export const saveTemplate: Handler<typeof saveTemplateCall> = (call, input) =>
  call.commit(work => saveDesign(work, input, { publish: false }));
