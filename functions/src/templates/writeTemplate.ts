import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { elementsOf, kitIdsOf } from '../../../domain/templates/artworkSource';
import type { ImageAsset, Template } from '../../../domain/templates/stored';
import type { TemplateDesign } from '../../../domain/templates/template';
import { formatTrim } from '../../../domain/templates/trimWords';
import { formatCount } from '../../../domain/words';
import { writeEdit, type Described } from '../common/edits';
import type { Work } from '../common/work';
import { templatesOf, versionsOf } from './templateStore';

/** A template as it stands, with the design that orders use. */
export interface Standing {
  before: Template | null;
  published: TemplateDesign | null;
}

export async function readStanding({ tx, org }: Work, before: Template | null): Promise<Standing> {
  const id = before?.publishedVersionId;
  const version = id ? (await tx.get(versionsOf(org).doc(id))).data() : undefined;
  return { before, published: version?.design ?? null };
}

function describe(template: Template): Described {
  return {
    Name: template.name,
    Size: formatTrim(template.trim),
    Pages: template.pages.map(page => page.name).join(', '),
    Elements: formatCount(elementsOf(template).length),
    Fields: template.fields.map(field => field.label).join(', '),
    'Published version': template.publishedNumber ? formatCount(template.publishedNumber) : '',
    'Unpublished changes': template.unpublished ? 'Yes' : 'No',
  };
}

interface Revision {
  design: TemplateDesign;
  images: ImageAsset[];
  publish: boolean;
  /** Given only when the system draws a starter. */
  starterId?: string;
}

/** The one writer of templates and their versions. An unchanged design makes no new version. */
export function writeTemplate(
  work: Work,
  { before, published }: Standing,
  { design, images, publish, starterId }: Revision,
): Template {
  const id = before?.id ?? starterId ?? templatesOf(work.org).doc().id;
  let { publishedNumber = 0, publishedVersionId = null } = before ?? {};
  if (publish && !isEqual(design, published)) {
    const ref = versionsOf(work.org).doc();
    publishedNumber += 1;
    publishedVersionId = ref.id;
    work.tx.create(ref, {
      id: ref.id,
      templateId: id,
      number: publishedNumber,
      design,
      images,
      publishedAt: work.now,
      publisherName: work.actorName,
    });
  }

  const live = publish ? design : published;
  return writeEdit(work, templatesOf(work.org), {
    kind: 'template',
    before,
    labels: [design.name],
    describe,
    fields: {
      ...design,
      id,
      images,
      publishedNumber,
      publishedVersionId,
      unpublished: !isEqual(design, live),
      kitIds: union(kitIdsOf(design), live && kitIdsOf(live)),
      followsBrand: starterId !== undefined,
    },
  });
}
