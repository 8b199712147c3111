import {
  acceptFontCall,
  acceptPdfCall,
  acceptProfileCall,
  acceptTemplateImageCall,
  deleteTemplateCall,
  publishTemplateCall,
  saveBrandKitCall,
  saveTemplateCall,
} from '../../../domain/templates/contracts';
import { ofType, onDemand, serve, type Feature } from '../common/feature';
import type { OrgContext } from '../common/work';
import { deleteTemplate } from './deleteTemplate';
import { saveBrandKit } from './saveBrandKit';
import { saveTemplate } from './saveTemplate';
import { brandKitRef } from './templateStore';

const publishTemplate = onDemand(async () => (await import('./publishTemplate')).publishTemplate);
const acceptFont = onDemand(async () => (await import('./acceptUploads')).acceptFont);
const acceptProfile = onDemand(async () => (await import('./acceptUploads')).acceptProfile);
const acceptImage = onDemand(async () => (await import('./acceptUploads')).acceptTemplateImage);
const acceptPdf = onDemand(async () => (await import('./acceptPdf')).acceptPdf);
const followBrand = onDemand(async () => (await import('./followBrand')).followBrand);

/** Without a kit, the reaction to the organisation's creation is still to come, and will see this. */
async function followChange(context: OrgContext): Promise<void> {
  if ((await brandKitRef(context.org).get()).exists) await followBrand(context);
}

export const templates: Feature = {
  useCases: [
    serve(saveTemplateCall, saveTemplate),
    serve(publishTemplateCall, publishTemplate),
    serve(deleteTemplateCall, deleteTemplate),
    serve(saveBrandKitCall, saveBrandKit),
    serve(acceptFontCall, acceptFont),
    serve(acceptPdfCall, acceptPdf),
    serve(acceptProfileCall, acceptProfile),
    serve(acceptTemplateImageCall, acceptImage),
  ],
  reactions: [
    { to: ofType('organisation.created'), run: followBrand },
    { to: ofType('organisation.changed'), run: followChange },
  ],
};
