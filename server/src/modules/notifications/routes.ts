import { defineRoute, type Route } from '../../http/route.ts';
import { registerDevice, unregisterDevice } from './devices.ts';
import { deviceRegistrationSchema, deviceTokenBodySchema } from './schemas.ts';

export const notificationRoutes: Route[] = [
  defineRoute({
    operationId: 'registerDevice',
    tag: 'notifications',
    summary: 'Assign a push token to the caller',
    method: 'post',
    path: '/devices/registration',
    minimumRole: 'reporter',
    allowsCanceledSubscription: true,
    body: deviceRegistrationSchema,
    handler: (context, { body }) => registerDevice(context, body),
  }),
  defineRoute({
    operationId: 'unregisterDevice',
    tag: 'notifications',
    summary: "Remove one of the caller's push tokens",
    method: 'post',
    path: '/devices/unregistration',
    minimumRole: 'reporter',
    allowsCanceledSubscription: true,
    body: deviceTokenBodySchema,
    handler: (context, { body }) => unregisterDevice(context, body.token),
  }),
];
