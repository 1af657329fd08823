export { ServicesContext, useServices, type Services } from './services-context';
