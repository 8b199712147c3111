import { faultsIn } from '../../../artwork/reviewDesign';
import { Refusal } from '../../../domain/calls/refusal';
import { artworkSourceOf } from '../../../domain/templates/artworkSource';
import type { publishTemplateCall } from '../../../domain/templates/contracts';
import { imagesRefusal } from '../../../domain/templates/printBudget';
import { busy } from '../common/answerCall';
import type { Handler } from '../common/feature';
import { readDesignAssets } from './designAssets';
import { openArtwork } from './openArtwork';
import { saveDesign } from './saveTemplate';
import { readBrandKit } from './templateStore';

export const publishTemplate: Handler<typeof publishTemplateCall> = async (call, input) => {
  const { db, org } = call;
  const { design } = input;
  const [kit, { files, images }] = await Promise.all([
    readBrandKit(db, org),
    readDesignAssets(db, org, design),
  ]);
  const refusal = imagesRefusal(
    'images',
    files.filter(file => file.image),
  );
  if (refusal) throw refusal;
  const [fault] = faultsIn(await openArtwork(call, artworkSourceOf({ design, images }, kit)));
  if (fault) throw new Refusal('invalid', `${fault.place}: ${fault.message}`);

  return call.commit(async work => {
    // The design was checked against the kit as it was a moment ago.
    if ((await readBrandKit(work.tx, org)).version !== kit.version) throw busy();
    return saveDesign(work, input, { publish: true });
  });
};
