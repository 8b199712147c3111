import memoize from 'lodash/memoize';
import { layOut } from '../../../artwork/layOut';
import type { ArtworkInputs, Values } from '../../../artwork/types';
import type { ParsedInputOf } from '../../../domain/calls/contract';
import { invalidField, Refusal } from '../../../domain/calls/refusal';
import type { proofPdfCall } from '../../../domain/personalisation/contracts';
import { photoIdsIn, reasonsFor } from '../../../domain/personalisation/values';
import { DAY } from '../../../domain/time/durations';
import type { Call, Handler } from '../common/feature';
import { fileReaderOf, storeFile } from '../files/fileStore';
import { writeProof } from '../pdf/printFile';
import { openArtwork } from '../templates/openArtwork';
import { readVisibleLine } from './frozenArtwork';
import { readItemTemplate } from './itemTemplate';
import { openLine } from './openLine';
import { readOwnPhotos } from './photos';

async function openSubject(
  call: Call,
  input: ParsedInputOf<typeof proofPdfCall>,
): Promise<{ name: string; inputs: ArtworkInputs; values: Values }> {
  if ('orderId' in input) {
    const { name, inputs, rows } = await openLine(call, await readVisibleLine(call, input));
    const values = rows[input.row]?.values;
    if (!values) throw invalidField('row', 'This line has no such row');
    return { name, inputs, values };
  }
  const { values } = input;
  const { item, source } = await readItemTemplate(call, input.itemId);
  const photos = await readOwnPhotos(
    call,
    call.user.id,
    photoIdsIn(source.design.fields, [values]),
  );
  return { name: item.name, inputs: await openArtwork(call, source, photos), values };
}

export const proofPdf: Handler<typeof proofPdfCall> = async (call, input) => {
  const { name, inputs, values } = await openSubject(call, input);
  const layout = layOut(inputs, values);
  const [reason] = reasonsFor(inputs.template.fields, layout.problems);
  if (reason) throw new Refusal('invalid', reason);

  const file = { name: `${name} proof.pdf`, contentType: 'application/pdf', lifeMs: DAY };
  const bytes = await writeProof(layout, memoize(fileReaderOf(call)));
  const { id } = await storeFile(call, { ...file, access: 'owner', ownerId: call.user.id }, bytes);
  return { fileId: id };
};
