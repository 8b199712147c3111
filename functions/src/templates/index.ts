import {
  acceptFontCall,
  acceptProfileCall,
  acceptTemplateImageCall,
  deleteTemplateCall,
  publishTemplateCall,
  saveBrandKitCall,
  saveTemplateCall,
} from '../../../domain/templates/contracts';
import { ofType, onDemand, serve, type Feature } from '../common/feature';
import { deleteTemplate } from './deleteTemplate';
import { saveBrandKit } from './saveBrandKit';
import { saveTemplate } from './saveTemplate';
import { brandKitRef } from './templateStore';

const publishTemplate = onDemand(async () => (await import('./publishTemplate')).publishTemplate);
const acceptFont = onDemand(async () => (await import('./acceptUploads')).acceptFont);
const acceptProfile = onDemand(async () => (await import('./acceptUploads')).acceptProfile);
const acceptImage = onDemand(async () => (await import('./acceptUploads')).acceptTemplateImage);
const followBrand = onDemand(async () => (await import('./followBrand')).followBrand);

export const templates: Feature = {
  useCases: [
    serve(saveTemplateCall, saveTemplate),
    serve(publishTemplateCall, publishTemplate),
    serve(deleteTemplateCall, deleteTemplate),
    serve(saveBrandKitCall, saveBrandKit),
    serve(acceptFontCall, acceptFont),
    serve(acceptProfileCall, acceptProfile),
    serve(acceptTemplateImageCall, acceptImage),
  ],
  reactions: [
    { to: ofType('organisation.created'), run: followBrand },
    {
      to: ofType('organisation.changed'),
      // Without a kit, the reaction above is still to come, and it will see this change.
      async run(context) {
        if ((await brandKitRef(context.org).get()).exists) await followBrand(context);
      },
    },
  ],
};
