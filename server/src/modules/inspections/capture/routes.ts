import { defineRoute, type Route } from '../../../http/route.ts';
import { idSchema } from '../../../http/schemas.ts';
import { inspectionParamsSchema } from '../schemas.ts';
import { createProblemReport } from './create-problem-report.ts';
import { discardInspection } from './discard-inspection.ts';
import {
  acknowledgementSchema,
  createProblemReportSchema,
  startInspectionSchema,
  submitInspectionSchema,
  uploadCheckPhotoSchema,
} from './schemas.ts';
import { startInspection } from './start-inspection.ts';
import { submitInspection } from './submit-inspection.ts';
import { uploadCheckPhoto } from './upload-check-photo.ts';

export const captureRoutes: Route[] = [
  defineRoute({
    operationId: 'startInspection',
    tag: 'inspections',
    summary: 'Start an inspection against a reference snapshot',
    method: 'put',
    path: '/inspections/{inspectionId}',
    minimumRole: 'reporter',
    params: inspectionParamsSchema,
    body: startInspectionSchema,
    response: acknowledgementSchema,
    handler: (context, { params, body }) => startInspection(context, { ...params, ...body }),
  }),
  defineRoute({
    operationId: 'uploadCheckPhoto',
    tag: 'inspections',
    summary: 'Upload a photo of one shot and queue its comparison',
    method: 'put',
    path: '/inspections/{inspectionId}/photos/{photoId}',
    minimumRole: 'reporter',
    params: inspectionParamsSchema.extend({ photoId: idSchema }),
    body: uploadCheckPhotoSchema,
    isMultipart: true,
    response: acknowledgementSchema,
    handler: (context, { params, body }) => uploadCheckPhoto(context, { ...params, ...body }),
  }),
  defineRoute({
    operationId: 'createProblemReport',
    tag: 'inspections',
    summary: 'Add a note or a problem report to a room',
    method: 'put',
    path: '/inspections/{inspectionId}/problem-reports/{problemReportId}',
    minimumRole: 'reporter',
    params: inspectionParamsSchema.extend({ problemReportId: idSchema }),
    body: createProblemReportSchema,
    isMultipart: true,
    response: acknowledgementSchema,
    handler: (context, { params, body }) => createProblemReport(context, { ...params, ...body }),
  }),
  defineRoute({
    operationId: 'submitInspection',
    tag: 'inspections',
    summary: 'Submit an inspection in which every shot has a photo',
    method: 'post',
    path: '/inspections/{inspectionId}/submission',
    minimumRole: 'reporter',
    params: inspectionParamsSchema,
    body: submitInspectionSchema,
    response: acknowledgementSchema,
    handler: (context, { params, body }) => submitInspection(context, { ...params, ...body }),
  }),
  defineRoute({
    operationId: 'discardInspection',
    tag: 'inspections',
    summary: 'Discard an unsubmitted inspection, keeping its photos',
    method: 'post',
    path: '/inspections/{inspectionId}/discard',
    minimumRole: 'reporter',
    params: inspectionParamsSchema,
    response: acknowledgementSchema,
    handler: (context, { params }) => discardInspection(context, params.inspectionId),
  }),
];
