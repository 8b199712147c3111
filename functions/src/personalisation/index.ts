import {
  acceptPhotoCall,
  checkDataRunCall,
  exportDataListCall,
  frozenSourceCall,
  itemTemplateCall,
  leaveOutRowsCall,
  outlineDataCall,
  outlineListCall,
  ownPhotoCall,
  proofPdfCall,
  saveDataListCall,
  startDataRunCall,
} from '../../../domain/personalisation/contracts';
import { ofType, onDemand, serve, type Feature } from '../common/feature';
import { exportDataList, outlineList, saveDataList } from './dataLists';
import { frozenSource } from './frozenArtwork';
import { itemTemplate } from './itemTemplate';
import { checkDataRun, leaveOutRows, outlineData, startDataRun } from './orderFromData';
import { acceptPhoto, ownPhoto } from './photos';
import { printJob, printOnApproval } from './printJob';

const proofPdf = onDemand(async () => (await import('./proofPdf')).proofPdf);

export const personalisation: Feature = {
  useCases: [
    serve(itemTemplateCall, itemTemplate),
    serve(frozenSourceCall, frozenSource),
    serve(acceptPhotoCall, acceptPhoto),
    serve(ownPhotoCall, ownPhoto),
    serve(proofPdfCall, proofPdf),
    serve(outlineDataCall, outlineData),
    serve(startDataRunCall, startDataRun),
    serve(checkDataRunCall, checkDataRun),
    serve(leaveOutRowsCall, leaveOutRows),
    serve(outlineListCall, outlineList),
    serve(saveDataListCall, saveDataList),
    serve(exportDataListCall, exportDataList),
  ],
  reactions: [{ to: ofType('order.approved'), run: printOnApproval }],
  jobs: [printJob],
};
