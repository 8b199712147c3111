import { downloadPartCall, startUploadCall, uploadPartCall } from '../../../domain/files/contracts';
import { serve, type Feature } from '../common/feature';
import { downloadPart } from './downloadPart';
import { startUpload, uploadPart } from './upload';

export const files: Feature = {
  useCases: [
    serve(startUploadCall, startUpload),
    serve(uploadPartCall, uploadPart),
    serve(downloadPartCall, downloadPart),
  ],
};
